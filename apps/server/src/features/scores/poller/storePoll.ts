import type { LiveSnapshot, MarketStatus, RoundEvent } from '@parciometro/domain';
import { isEqual, pick } from 'es-toolkit';
import type { GameMatches } from '../../../game/mappers/matches';
import type { GameScores } from '../../../game/mappers/scores';
import type { Queryable } from '../../../shared/database';
import {
  insertEvents,
  lockPollState,
  readSnapshot,
  savePollState,
  saveSnapshot,
  type PollState,
} from '../repository';
import { findNewEvents } from './findNewEvents';
import { mergePoll, type PolledRound } from './mergePoll';

/** A field is undefined when its request failed or is still in flight. */
export interface Poll {
  market: MarketStatus | undefined;
  scores: GameScores | null | undefined;
  matches: GameMatches | undefined;
}

/** Runs inside the transaction that stores `events`. */
export type EventHandler = (client: Queryable, events: RoundEvent[]) => Promise<void>;

/** Around a change of round, the game's routes can describe different rounds. */
function selectPolledRound(
  { scores, matches }: Poll,
  { round, status }: MarketStatus,
): PolledRound {
  return {
    round,
    players: scores?.round === round && status !== 'open' ? scores.players : [],
    matches: matches?.round === round ? matches.matches : [],
  };
}

/** Returns `previous` itself if it is the published snapshot and its content is unchanged. */
function buildNextSnapshot(
  previous: LiveSnapshot | undefined,
  market: MarketStatus,
  polled: PolledRound,
  publishedVersion: number,
): LiveSnapshot {
  const now = new Date();
  const content = { marketStatus: market.status, ...mergePoll(previous, polled, now.getTime()) };
  const isUnchanged =
    previous?.snapshotVersion === publishedVersion &&
    isEqual(content, pick(previous, ['marketStatus', 'scores', 'matches']));
  if (isUnchanged) return previous;
  return {
    season: market.season,
    round: market.round,
    snapshotVersion: Math.max(now.getTime(), publishedVersion + 1),
    updatedAt: now.toISOString(),
    staleSince: null,
    ...content,
  };
}

/** While the market is closed only scores count, and a feed that has emptied is a failure. */
function isPollSuccessful(poll: Poll, polled: PolledRound, snapshot: LiveSnapshot): boolean {
  if (snapshot.marketStatus !== 'closed') return poll.market !== undefined;
  return polled.players.length > 0 || (poll.scores !== undefined && snapshot.scores.length === 0);
}

/** Must run in a transaction. Returns null until a poll has read the market status. */
export async function storePoll(
  client: Queryable,
  poll: Poll,
  onEvents: EventHandler,
): Promise<PollState | null> {
  const published = await lockPollState(client);
  const market = poll.market ?? published.market;
  if (!market) return null;

  const previous = await readSnapshot(client, market);
  const polled = selectPolledRound(poll, market);
  const snapshot = buildNextSnapshot(previous?.snapshot, market, polled, published.snapshotVersion);
  const hasScoreBaseline = poll.scores !== undefined || previous?.hasScoreBaseline === true;
  if (snapshot !== previous?.snapshot || hasScoreBaseline !== previous.hasScoreBaseline) {
    await saveSnapshot(client, { snapshot, hasScoreBaseline });
  }

  const events = previous && poll.scores ? findNewEvents(previous, snapshot, poll.scores) : [];
  if (events.length > 0) await onEvents(client, await insertEvents(client, market, events));

  const state = { market, snapshot, polledAt: new Date() };
  await savePollState(client, state, isPollSuccessful(poll, polled, snapshot));
  return state;
}
