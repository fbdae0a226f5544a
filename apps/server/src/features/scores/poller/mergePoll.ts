import {
  indexByPlayerId,
  indexMatchesByClubId,
  type LivePlayerScore,
  type LiveSnapshot,
  type Match,
} from '@parciometro/domain';
import { sortBy } from 'es-toolkit';
import type { ScoredPlayer } from '../../../game/mappers/scores';

type RoundContent = Pick<LiveSnapshot, 'scores' | 'matches'>;

/** What one poll read for the current round. A failed request gives an empty list. */
export interface PolledRound {
  round: number;
  players: ScoredPlayer[];
  matches: Match[];
}

/** A finished match looks in play while the game omits the periods of all matches. */
function keepFinishedStatus(polled: Match, stored: Match | undefined): Match {
  const isPeriodOmitted = polled.homeScore !== null && polled.period === null;
  const hasFinished = stored?.status === 'finished' && stored.kickoffAt === polled.kickoffAt;
  return hasFinished && isPeriodOmitted ? { ...polled, status: 'finished' } : polled;
}

/** The game publishes a score after the kick-off. A postponed match keeps its kick-off time. */
function applyKickoff(match: Match, nowMs: number): Match {
  const hasKickedOff = match.isValid && Date.parse(match.kickoffAt) <= nowMs;
  return match.status === 'scheduled' && hasKickedOff ? { ...match, status: 'inPlay' } : match;
}

function mergeMatches(stored: Match[], polled: Match[], nowMs: number): Match[] {
  const matchesById = new Map(stored.map((match) => [match.matchId, match]));
  for (const match of polled) {
    matchesById.set(match.matchId, keepFinishedStatus(match, matchesById.get(match.matchId)));
  }
  const matches = [...matchesById.values()].map((match) => applyKickoff(match, nowMs));
  return sortBy(matches, ['kickoffAt', 'matchId']);
}

/** An annulled scout changes the points, so scouts that vanish without that were only omitted. */
function areScoutsOmitted(polled: LivePlayerScore, stored: LivePlayerScore | undefined): boolean {
  if (!stored || stored.points !== polled.points) return false;
  return Object.keys(polled.scouts).length === 0 && Object.keys(stored.scouts).length > 0;
}

function mergeScores(
  stored: LivePlayerScore[],
  { round, players }: PolledRound,
  matches: Match[],
): LivePlayerScore[] {
  const matchesByClubId = indexMatchesByClubId(matches);
  const polled = players.map(({ playerId, clubId, hasPlayed, points, scouts }) => {
    const isBeforeMatch = matchesByClubId.get(clubId)?.status === 'scheduled';
    return { playerId, round, hasPlayed: hasPlayed && !isBeforeMatch, points, scouts };
  });
  const scoresByPlayerId = indexByPlayerId(stored);
  for (const score of polled) {
    if (!areScoutsOmitted(score, scoresByPlayerId.get(score.playerId)))
      scoresByPlayerId.set(score.playerId, score);
  }
  return sortBy([...scoresByPlayerId.values()], ['playerId']);
}

/** A player or match that is missing from `polled` keeps its stored entry. */
export function mergePoll(
  stored: RoundContent | undefined,
  polled: PolledRound,
  nowMs: number,
): RoundContent {
  const matches = mergeMatches(stored?.matches ?? [], polled.matches, nowMs);
  return { scores: mergeScores(stored?.scores ?? [], polled, matches), matches };
}
