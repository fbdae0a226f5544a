import type { Team } from '@parciometro/domain';
import { LRUCache } from 'lru-cache';
import type { GameClient } from '../../game/client';

const CACHE_TTL_MS = 5 * 60_000;
const MAX_CACHED_SEARCH_COUNT = 2_000;

interface SearchRequest {
  text: string;
  clientAddress: string;
}

type TeamSearch = (request: SearchRequest) => Promise<Team[]>;

/** Searches that differ only in case or spacing share one request to the game. */
export function createTeamSearch(game: GameClient): TeamSearch {
  const cache = new LRUCache<string, Team[], SearchRequest>({
    max: MAX_CACHED_SEARCH_COUNT,
    ttl: CACHE_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: { text, clientAddress } }) =>
      game.searchTeams(text, { priority: 'interactive', clientAddress }),
  });

  return (request) => {
    const text = request.text.replace(/\s+/g, ' ');
    return cache.forceFetch(text.toLowerCase(), { context: { ...request, text } });
  };
}
