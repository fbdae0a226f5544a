import type { LivePlayerScore, Match, Player } from '../model';

/** One round's players, scores and matches, indexed once and shared by every team. */
export interface ScoringContext {
  playersById: ReadonlyMap<number, Player>;
  scoresByPlayerId: ReadonlyMap<number, LivePlayerScore>;
  /** Only the matches that count for the round. */
  matchesByClubId: ReadonlyMap<number, Match>;
  /** 1 in a league without the captain bonus. */
  captainFactor: number;
}

interface ScoringInput {
  players: readonly Player[];
  scores: readonly LivePlayerScore[];
  matches: readonly Match[];
  captainFactor: number;
}

export function indexByPlayerId<Item extends { playerId: number }>(
  items: readonly Item[],
): Map<number, Item> {
  return new Map(items.map((item) => [item.playerId, item]));
}

export function indexMatchesByClubId(matches: readonly Match[]): Map<number, Match> {
  const matchesByClubId = new Map<number, Match>();
  for (const match of matches.filter(({ isValid }) => isValid)) {
    matchesByClubId.set(match.homeClubId, match);
    matchesByClubId.set(match.awayClubId, match);
  }
  return matchesByClubId;
}

export function createScoringContext(input: ScoringInput): ScoringContext {
  return {
    playersById: indexByPlayerId(input.players),
    scoresByPlayerId: indexByPlayerId(input.scores),
    matchesByClubId: indexMatchesByClubId(input.matches),
    captainFactor: input.captainFactor,
  };
}

/** Without the captain factor. A player booked on the bench has points without having played. */
export function getPlayerPoints(playerId: number, context: ScoringContext): number {
  return context.scoresByPlayerId.get(playerId)?.points ?? 0;
}

export function hasPlayerPlayed(playerId: number, context: ScoringContext): boolean {
  return context.scoresByPlayerId.get(playerId)?.hasPlayed ?? false;
}

/**
 * Whether the player's match has finished, or his club has no match that counts. False while no
 * match of the round is known.
 */
export function isPlayerMatchOver(
  player: Pick<Player, 'clubId'>,
  context: ScoringContext,
): boolean {
  const match = context.matchesByClubId.get(player.clubId);
  return match ? match.status === 'finished' : context.matchesByClubId.size > 0;
}

export function findPlayers<Item extends Player>(
  playerIds: readonly number[],
  context: { playersById: ReadonlyMap<number, Item> },
): Item[] {
  return playerIds
    .map((playerId) => context.playersById.get(playerId))
    .filter((player) => player !== undefined);
}
