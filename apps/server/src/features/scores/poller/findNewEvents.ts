import { detectRoundEvents, type DetectedEvent, type LiveSnapshot } from '@parciometro/domain';
import type { GameScores } from '../../../game/mappers/scores';
import type { StoredSnapshot } from '../repository';

export function findNewEvents(
  { snapshot: previous, hasScoreBaseline }: StoredSnapshot,
  snapshot: LiveSnapshot,
  { players, clubs }: GameScores,
): DetectedEvent[] {
  if (snapshot === previous) return [];
  const previousScores = hasScoreBaseline ? previous.scores : null;
  const at = snapshot.updatedAt;
  const events = detectRoundEvents({ ...snapshot, previousScores, players, clubs, at });
  if (previous.scores.length > 0) return events;
  // A match that finished before the round's first scores were read has only old scouts.
  const finishedMatches = snapshot.matches.filter(({ status }) => status === 'finished');
  return events.filter(
    (event) => !finishedMatches.some(({ matchId }) => matchId === event.matchId),
  );
}
