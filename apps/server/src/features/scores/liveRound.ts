import { buildSnapshotEtag } from '@parciometro/contract';
import {
  getScoredRound,
  type LiveSnapshot,
  type MarketStatus,
  type RoundEvent,
} from '@parciometro/domain';
import PQueue from 'p-queue';
import { Gauge, type Registry } from 'prom-client';
import { ApiError } from '../../shared/apiError';
import type { Database } from '../../shared/database';
import { precompressJson, type PrecompressedJson } from '../../shared/http/precompressed';
import type { Logger } from '../../shared/logger';
import { readEvents, readPollState, type PollState } from './repository';

const STALE_AFTER_MS = 2 * 60_000;

export interface LiveState {
  market: MarketStatus;
  snapshot: LiveSnapshot;
  snapshotJson: PrecompressedJson;
  /** Of the round in progress, else of the last final round; oldest first. */
  events: RoundEvent[];
}

type StateListener = (state: LiveState, previous: LiveState | null) => void;
type StoredState = PollState & Pick<LiveState, 'events'>;

/** This replica's copy of what the leader's poller has stored. */
export interface LiveRound {
  /** Null until the first poll has been stored. */
  getState: () => LiveState | null;
  requireState: () => LiveState;
  /** `listener` is called after each poll and each change of `staleSince`. */
  subscribe: (listener: StateListener) => () => void;
  /** Reloads from the database. It never rejects: the last state stays. */
  refresh: () => Promise<void>;
}

interface LiveRoundDependencies {
  database: Database;
  logger: Logger;
  metrics: Registry;
}

async function readStoredState(
  database: Database,
  known: StoredState | null,
): Promise<StoredState | null> {
  const pollState = await readPollState(database, known?.snapshot);
  if (!pollState) return known;
  if (pollState.snapshot === known?.snapshot) return { ...known, ...pollState };
  const { season } = pollState.market;
  const round = getScoredRound(pollState.market);
  return { ...pollState, events: round ? await readEvents(database, { season, round }) : [] };
}

/** Returns `previous` itself if nothing has changed. */
async function buildLiveState(stored: StoredState, previous: LiveState | null): Promise<LiveState> {
  const { market, events, polledAt } = stored;
  const isStale = Date.now() - polledAt.getTime() > STALE_AFTER_MS;
  const snapshot = { ...stored.snapshot, staleSince: isStale ? polledAt.toISOString() : null };
  const etag = buildSnapshotEtag(snapshot);
  if (previous && buildSnapshotEtag(previous.snapshot) === etag) {
    return market.fetchedAt === previous.market.fetchedAt ? previous : { ...previous, market };
  }
  return { market, snapshot, events, snapshotJson: await precompressJson(snapshot, etag) };
}

export function createLiveRound({ database, logger, metrics }: LiveRoundDependencies): LiveRound {
  const listeners = new Set<StateListener>();
  const refreshQueue = new PQueue({ concurrency: 1 });
  let stored: StoredState | null = null;
  let state: LiveState | null = null;

  new Gauge({
    name: 'parciometro_last_poll_age_seconds',
    help: 'Time since the last successful poll of the game',
    registers: [metrics],
    collect(): void {
      this.set(stored ? (Date.now() - stored.polledAt.getTime()) / 1000 : Infinity);
    },
  });

  async function updateState(): Promise<void> {
    // Without the database the last state is still published, so that it becomes stale on time.
    stored = await readStoredState(database, stored).catch((err: unknown) => {
      logger.warn({ err }, 'poll state not read');
      return stored;
    });
    if (!stored) return;
    const previous = state;
    state = await buildLiveState(stored, previous);
    if (state === previous) return;
    for (const listener of listeners) listener(state, previous);
  }

  async function refresh(): Promise<void> {
    // An update that is already waiting will read whatever prompted this call.
    if (refreshQueue.size > 0) return;
    await refreshQueue
      .add(updateState)
      .catch((err: unknown) => logger.error({ err }, 'live state not published'));
  }

  function requireState(): LiveState {
    if (!state) throw new ApiError('game_unavailable', 'The market status has not been read yet');
    return state;
  }

  function subscribe(listener: StateListener): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return { getState: () => state, requireState, subscribe, refresh };
}
