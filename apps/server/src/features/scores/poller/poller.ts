import type { MarketStatus } from '@parciometro/domain';
import type { GameClient } from '../../../game/client';
import type { Config } from '../../../shared/config';
import { runTransaction, type Database } from '../../../shared/database';
import { sleep, waitAtMost } from '../../../shared/jobs';
import type { LeaderJob } from '../../../shared/leaderElection';
import type { Logger } from '../../../shared/logger';
import { computePollDelayMs, type PollIntervals } from './pollDelay';
import { createPollSource } from './pollSource';
import { storePoll, type EventHandler, type Poll } from './storePoll';

/** How long scores that have arrived wait for the status and the matches of the same poll. */
const GRACE_PERIOD_MS = 300;

interface PollerDependencies {
  config: PollIntervals & Pick<Config, 'captainFactor'>;
  database: Database;
  game: GameClient;
  logger: Logger;
  onEvents: EventHandler;
}

/** The returned function reads three routes in parallel. A late response joins the next poll. */
function createPollReader({ config, game, logger }: PollerDependencies): () => Promise<Poll> {
  const fetchMarket = async (): Promise<MarketStatus> => ({
    ...(await game.fetchMarket()),
    fetchedAt: new Date().toISOString(),
    captainFactor: config.captainFactor,
  });
  const market = createPollSource(fetchMarket, logger.child({ source: 'market' }));
  const scores = createPollSource(game.fetchScores, logger.child({ source: 'scores' }));
  const matches = createPollSource(game.fetchMatches, logger.child({ source: 'matches' }));

  return async () => {
    const timeoutAtMs = performance.now() + config.pollIntervalMs;
    const otherRequests = Promise.all([market.refresh(), matches.refresh()]);
    await waitAtMost(scores.refresh(), config.pollIntervalMs);
    const polledScores = scores.takeResult();
    await waitAtMost(
      otherRequests,
      polledScores ? GRACE_PERIOD_MS : timeoutAtMs - performance.now(),
    );
    return { market: market.takeResult(), scores: polledScores, matches: matches.takeResult() };
  };
}

export function createPoller(dependencies: PollerDependencies): LeaderJob {
  const { config, database, logger, onEvents } = dependencies;
  return async (signal, assertLeadership) => {
    const readPoll = createPollReader(dependencies);
    while (!signal.aborted) {
      const startedAtMs = performance.now();
      const poll = await readPoll();
      if (signal.aborted) return;
      const state = await runTransaction(database, async (client) => {
        const storedState = await storePoll(client, poll, onEvents);
        await assertLeadership(client);
        return storedState;
      }).catch((err: unknown) => {
        logger.error({ err }, 'poll not stored');
        return null;
      });
      // Counted from the start of the poll, so that the game's latency does not lengthen the period.
      const elapsedMs = performance.now() - startedAtMs;
      await sleep(computePollDelayMs(state, config, Date.now() - elapsedMs) - elapsedMs, signal);
    }
  };
}
