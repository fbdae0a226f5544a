import { hasPoints, type LivePlayerScore, type Player } from '@parciometro/domain';

export interface Scorer {
  /** Equal points share a position. */
  position: number;
  player: Player;
  score: LivePlayerScore;
}

export function rankScorers(
  scores: Iterable<LivePlayerScore>,
  playersById: ReadonlyMap<number, Player>,
): Scorer[] {
  const sortedScores = [...scores]
    .filter(hasPoints)
    .sort((first, second) => second.points - first.points || first.playerId - second.playerId);
  const scorers: Scorer[] = [];
  for (const score of sortedScores) {
    const player = playersById.get(score.playerId);
    const previous = scorers.at(-1);
    const position =
      previous?.score.points === score.points ? previous.position : scorers.length + 1;
    if (player) scorers.push({ position, player, score });
  }
  return scorers;
}
