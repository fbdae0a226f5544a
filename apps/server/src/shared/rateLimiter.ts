import { createHash } from 'node:crypto';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './apiError';
import type { Database } from './database';

interface RateLimit {
  /** What is counted, such as "sign-in attempts per e-mail". Unique among limiters. */
  name: string;
  limit: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use of `key`, and throws `rate_limited` past the limit. */
  consume: (key: string) => Promise<void>;
}

/** Counts in PostgreSQL for all replicas, and in this process while the database is unreachable. */
export function createRateLimiter(
  database: Database,
  { name, limit, windowSeconds }: RateLimit,
): RateLimiter {
  const quota = { points: limit, duration: windowSeconds };
  const limiter = new RateLimiterPostgres({
    ...quota,
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    inMemoryBlockOnConsumed: limit + 1,
    insuranceLimiter: new RateLimiterMemory(quota),
  });

  async function consume(key: string): Promise<void> {
    try {
      // Hashing bounds the key's length, and stores no e-mail or IP address as plain text.
      await limiter.consume(createHash('sha256').update(key).digest('base64url'));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(
        'rate_limited',
        `Exceeded the limit of ${limit} ${name} in ${windowSeconds / 60} minutes`,
        { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
      );
    }
  }

  return { consume };
}
