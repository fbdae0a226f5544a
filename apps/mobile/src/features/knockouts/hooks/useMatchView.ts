import {
  getMatchOutcome,
  type KnockoutMatch,
  type KnockoutResult,
  type MatchOutcome,
  type Team,
  type TeamRound,
} from '@parciometro/domain';
import { useTranslation } from 'react-i18next';
import { useWinPercentage } from '@/features/compare';
import { getStageNameKey, type Bracket } from '../services/bracket';
import type { LiveScores } from './useLiveScores';

export interface MatchProps {
  bracket: Bracket;
  match: KnockoutMatch;
  liveScores: LiveScores;
}

export interface MatchSide {
  /** Undefined until the previous stage decides it. */
  team: Team | undefined;
  name: string;
  isOwn: boolean;
  /** The official points, else the partial ones. */
  points: number | null;
  /** Null when it equals `points`. */
  projectedPoints: number | null;
  /** Only while the round of the match is in progress. */
  teamRound: TeamRound | null;
}

export interface MatchView {
  stageName: string;
  home: MatchSide;
  away: MatchSide;
  /** The winner, else the side with more partial points. */
  leader: MatchSide | null;
  isLive: boolean;
  homeWinPercentage: number | null;
  outcome: MatchOutcome | null;
}

function findLeader(
  { winnerId, homeTeamId }: KnockoutMatch,
  home: MatchSide,
  away: MatchSide,
): MatchSide | null {
  if (winnerId !== null) return winnerId === homeTeamId ? home : away;
  if (home.points === null || away.points === null || home.points === away.points) return null;
  return home.points > away.points ? home : away;
}

export function useMatchView({ bracket, match, liveScores }: MatchProps): MatchView {
  const { t } = useTranslation();
  const isInProgress = match.stage === bracket.liveStage;

  function buildSide(teamId: number | null, result: KnockoutResult | null): MatchSide {
    const team = bracket.teamsById.get(teamId);
    const teamRound = isInProgress ? (liveScores.teamRoundsByTeamId.get(teamId) ?? null) : null;
    // In a knockout, a team without a lineup scores 0.
    const livePoints = teamRound && (teamRound.livePoints ?? 0);
    const projectedPoints = teamRound?.projectedPoints ?? null;
    return {
      team,
      name: team?.name ?? t('knockouts.match.undecided'),
      isOwn: team?.teamId === bracket.ownTeamId,
      points: result?.finalPoints ?? livePoints,
      projectedPoints: projectedPoints === livePoints ? null : projectedPoints,
      teamRound,
    };
  }

  const home = buildSide(match.homeTeamId, match.homeResult);
  const away = buildSide(match.awayTeamId, match.awayResult);
  const homeWinPercentage = useWinPercentage(home.teamRound, away.teamRound, liveScores.context);
  return {
    stageName: t(getStageNameKey(bracket, match.stage)),
    home,
    away,
    leader: findLeader(match, home, away),
    isLive: isInProgress && liveScores.isLive,
    homeWinPercentage,
    outcome: getMatchOutcome(match, bracket.knockout.seeding),
  };
}
