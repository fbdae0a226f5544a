import { sumDecimals } from '../decimal';
import type { LineupSelection, TeamRound } from '../model';
import { computeLivePoints, countPlayedStarters } from './livePoints';
import { indexByPlayerId, type ScoringContext } from './scoringContext';
import { projectSubstitutions } from './substitutions';

export type TeamScore = Pick<TeamRound, 'livePoints' | 'projectedPoints' | 'playedCount'>;

type ScorableTeamRound = LineupSelection & Pick<TeamRound, 'isFinal' | 'finalPoints' | 'scores'>;

/** `liveContext` for a round in progress; for a final round, a context of the official scores. */
export function resolveScoringContext(
  teamRounds: readonly Pick<TeamRound, 'isFinal' | 'scores'>[],
  liveContext: ScoringContext,
): ScoringContext {
  if (!teamRounds.some(({ isFinal }) => isFinal)) return liveContext;
  return {
    ...liveContext,
    scoresByPlayerId: indexByPlayerId(teamRounds.flatMap(({ scores }) => scores ?? [])),
    matchesByClubId: new Map(),
  };
}

/** A team's totals. A final round keeps the game's own total, and no lineup gives null, not 0. */
export function computeTeamScore(
  teamRound: ScorableTeamRound,
  liveContext: ScoringContext,
): TeamScore {
  if (teamRound.lineup.length === 0) {
    return { livePoints: null, projectedPoints: null, playedCount: 0 };
  }
  const context = resolveScoringContext([teamRound], liveContext);
  const playedCount = countPlayedStarters(teamRound, context);
  if (teamRound.isFinal) {
    return {
      livePoints: teamRound.finalPoints,
      projectedPoints: teamRound.finalPoints,
      playedCount,
    };
  }
  const livePoints = computeLivePoints(teamRound, context);
  const pointsChanges = projectSubstitutions(teamRound, context).map(
    ({ pointsChange }) => pointsChange,
  );
  return { livePoints, projectedPoints: sumDecimals([livePoints, ...pointsChanges]), playedCount };
}
