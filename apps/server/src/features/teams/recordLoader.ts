import type { MarketStatus } from '@parciometro/domain';
import { LRUCache } from 'lru-cache';
import type { GameClient } from '../../game/client';
import type { TeamRecord, TeamRoundKey } from '../../game/mappers/teamRound';
import type { GameCaller } from '../../game/transport';
import { toApiError, type ApiError } from '../../shared/apiError';
import type { Database } from '../../shared/database';
import { waitAtMost } from '../../shared/jobs';
import type { Logger } from '../../shared/logger';
import { createRecordCache, formatRecordKey } from './recordCache';
import { computeExpiresAt, isRecordFresh, scheduleRetry } from './recordExpiry';

const NOT_FOUND_TTL_MS = 60_000;
const MAX_NOT_FOUND_COUNT = 10_000;

export interface LoadOptions extends Omit<GameCaller, 'requestId'> {
  /** Requests that take longer continue in the background, and their records are stored. */
  timeoutMs: number;
}

/** Has neither `record` nor `error` while the request is pending. */
interface RecordResult {
  key: TeamRoundKey;
  record?: TeamRecord;
  error?: ApiError;
}

/** Reads memory, then PostgreSQL, then the game. Results are in the order of `keys`. */
export type RecordLoader = (
  keys: readonly TeamRoundKey[],
  market: MarketStatus,
  options: LoadOptions,
) => Promise<RecordResult[]>;

interface RecordLoaderDependencies {
  database: Database;
  game: GameClient;
  logger: Logger;
}

export function createRecordLoader(dependencies: RecordLoaderDependencies): RecordLoader {
  const { database, game, logger } = dependencies;
  const cache = createRecordCache(database, logger);
  const pendingResults = new Map<string, Promise<RecordResult>>();
  const notFoundResults = new LRUCache<string, RecordResult>({
    max: MAX_NOT_FOUND_COUNT,
    ttl: NOT_FOUND_TTL_MS,
  });

  function getFallbackRecord(key: TeamRoundKey): TeamRecord | undefined {
    const record = cache.getRecord(key);
    return record && !isRecordFresh(record) ? scheduleRetry(record) : record;
  }

  function handleFailure(key: TeamRoundKey, error: ApiError): RecordResult {
    const record = getFallbackRecord(key);
    if (record) {
      // One address's limit must not postpone the retry for everyone.
      if (error.code !== 'rate_limited') cache.setRecord(record);
      return { key, record };
    }
    if (error.code === 'team_not_found') notFoundResults.set(formatRecordKey(key), { key, error });
    return { key, error };
  }

  async function fetchResult(
    key: TeamRoundKey,
    market: MarketStatus,
    caller: GameCaller,
  ): Promise<RecordResult> {
    try {
      const expiresAt = computeExpiresAt(key, market, Date.now());
      const { teamRound, players } = await game.fetchTeamRecord(key, caller);
      const record = { teamRound: { ...teamRound, expiresAt }, players };
      await cache.saveRecord(record);
      return { key, record };
    } catch (err) {
      const error = toApiError(err);
      const isExpected = error.status < 500 || error.code === 'maintenance';
      logger[isExpected ? 'debug' : 'warn']({ err, ...key }, 'team record not fetched');
      return handleFailure(key, error);
    }
  }

  async function loadResult(
    key: TeamRoundKey,
    market: MarketStatus,
    caller: GameCaller,
  ): Promise<RecordResult> {
    const record = cache.getRecord(key);
    if (isRecordFresh(record)) return { key, record };
    const requestId = formatRecordKey(key);
    // A user who joins a queued prefetch must not wait at its priority.
    game.raisePriority(requestId, caller.priority);
    const knownResult = pendingResults.get(requestId) ?? notFoundResults.get(requestId);
    if (knownResult) return knownResult;
    const result = fetchResult(key, market, { ...caller, requestId });
    pendingResults.set(requestId, result);
    return result.finally(() => pendingResults.delete(requestId));
  }

  return async (keys, market, { timeoutMs, priority, clientAddress }) => {
    const results = new Map<TeamRoundKey, RecordResult>();
    const collectResult = async (key: TeamRoundKey): Promise<void> => {
      results.set(key, await loadResult(key, market, { priority, clientAddress }));
    };
    const completion = cache.preloadRecords(keys).then(() => Promise.all(keys.map(collectResult)));
    await waitAtMost(completion, timeoutMs);
    return keys.map((key) => results.get(key) ?? { key, record: getFallbackRecord(key) });
  };
}
