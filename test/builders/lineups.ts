import {
  indexByPlayerId,
  type LineupContext,
  type LineupDraft,
  type MarketPlayer,
  type Position,
} from '@parciometro/domain';
import { buildMarketPlayer } from './players';

const PLAYER_IDS_BY_POSITION: [Position, number[]][] = [
  ['GK', [1, 21]],
  ['FB', [2, 3, 22]],
  ['DEF', [4, 5, 23]],
  ['MID', [6, 7, 8, 24]],
  ['FWD', [9, 10, 11, 25]],
  ['COACH', [12, 26]],
];

/** A valid 4-3-3 of players 1 to 12, whose captain is forward 9, with no bench. */
export function buildLineupDraft(overrides: Partial<LineupDraft> = {}): LineupDraft {
  return {
    formation: '4-3-3',
    lineup: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
    captainId: 9,
    reserves: [],
    luxuryReserveId: null,
    ...overrides,
  };
}

type PlayerOverride = Partial<MarketPlayer> & Pick<MarketPlayer, 'playerId'>;

/**
 * The starters of `buildLineupDraft`, and players 21 to 26, one per position, each priced 5. An
 * override changes the player with its `playerId`, or adds him.
 */
export function buildLineupPlayers(overrides: PlayerOverride[] = []): MarketPlayer[] {
  const playersById = indexByPlayerId(
    PLAYER_IDS_BY_POSITION.flatMap(([position, playerIds]) =>
      playerIds.map((playerId) => buildMarketPlayer({ playerId, position })),
    ),
  );
  for (const override of overrides) {
    const player = buildMarketPlayer({ ...playersById.get(override.playerId), ...override });
    playersById.set(player.playerId, player);
  }
  return [...playersById.values()];
}

export function buildLineupContext({
  players = [],
  budget = 100,
}: { players?: PlayerOverride[]; budget?: number } = {}): LineupContext {
  return { playersById: indexByPlayerId(buildLineupPlayers(players)), budget };
}
