import type { PlayersResponse } from '@parciometro/contract';
import { LRUCache } from 'lru-cache';
import type { GameClient } from '../../game/client';
import type { Database } from '../../shared/database';
import { precompressJson, type PrecompressedJson } from '../../shared/http/precompressed';
import { waitAtMost } from '../../shared/jobs';
import type { Logger } from '../../shared/logger';
import type { LiveRound } from '../scores/liveRound';
import { readPlayerMarket, savePlayerMarket } from './repository';

const CACHE_TTL_MS = 60_000;
const STORED_COPY_TTL_MS = 5_000;
/** After this long without a response from the game, the stored copy is served. */
const GAME_WAIT_MS = 3_000;

interface CachedMarket {
  playerMarket: PlayersResponse;
  json: Record<'players' | 'clubs', PrecompressedJson>;
}

export interface PlayerMarket {
  load: () => Promise<PlayersResponse>;
  loadJson: () => Promise<CachedMarket['json']>;
}

interface PlayerMarketDependencies {
  database: Database;
  game: GameClient;
  liveRound: LiveRound;
  logger: Logger;
}

async function buildCachedMarket(playerMarket: PlayersResponse): Promise<CachedMarket> {
  const [players, clubs] = await Promise.all([
    precompressJson(playerMarket),
    precompressJson(playerMarket.clubs),
  ]);
  return { playerMarket, json: { players, clubs } };
}

export function createPlayerMarket(dependencies: PlayerMarketDependencies): PlayerMarket {
  const { database, game, liveRound, logger } = dependencies;

  async function fetchAndSave(season: number): Promise<PlayersResponse> {
    const playerMarket = await game.fetchPlayerMarket();
    await savePlayerMarket(database, season, playerMarket).catch((err: unknown) =>
      logger.warn({ err }, 'player market not stored'),
    );
    return playerMarket;
  }

  const cache = new LRUCache<string, CachedMarket, { season: number }>({
    max: 1,
    ttl: CACHE_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleValue, { context: { season }, options }) => {
      const request = fetchAndSave(season);
      const fetchedMarket = await waitAtMost(request, GAME_WAIT_MS).catch((err: unknown) =>
        logger.warn({ err }, 'player market not fetched'),
      );
      if (fetchedMarket) return buildCachedMarket(fetchedMarket);
      options.ttl = STORED_COPY_TTL_MS;
      return buildCachedMarket((await readPlayerMarket(database, season)) ?? (await request));
    },
  });

  async function loadCachedMarket(): Promise<CachedMarket> {
    // Prices change when the market reopens, so a copy never outlives the status it was read in.
    const { season, round, status } = liveRound.requireState().market;
    return cache.forceFetch(`${season}/${round}/${status}`, { context: { season } });
  }

  return {
    load: async () => (await loadCachedMarket()).playerMarket,
    loadJson: async () => (await loadCachedMarket()).json,
  };
}
