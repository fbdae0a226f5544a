import type { PlayersResponse } from '@parciometro/contract';
import type { Queryable } from '../../shared/database';

export async function readPlayerMarket(
  database: Queryable,
  season: number,
): Promise<PlayersResponse | undefined> {
  const { rows } = await database.query<{ playerMarket: PlayersResponse }>(
    'SELECT player_market AS "playerMarket" FROM player_markets WHERE season = $1',
    [season],
  );
  return rows[0]?.playerMarket;
}

export async function savePlayerMarket(
  database: Queryable,
  season: number,
  playerMarket: PlayersResponse,
): Promise<void> {
  await database.query(
    `INSERT INTO player_markets (season, player_market) VALUES ($1, $2)
     ON CONFLICT (season) DO UPDATE SET player_market = $2`,
    [season, playerMarket],
  );
}
