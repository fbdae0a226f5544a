import {
  applySnapshotDelta,
  buildSnapshotEtag,
  eventsResponseSchema,
  snapshotDeltaSchema,
  STREAM_HEARTBEAT_INTERVAL_MS,
  streamStatusSchema,
  type SnapshotDelta,
  type StreamStatus,
} from '@parciometro/contract';
import type { LiveSnapshot, RoundEvent } from '@parciometro/domain';
import { createAction } from '@reduxjs/toolkit';
import type { EventSourceMessage } from 'eventsource-parser';
import { readEventStream } from '@/shared/api/readEventStream';
import {
  selectIsStreamConnected,
  streamConnected,
  streamDisconnected,
} from '../connection/connectionSlice';
import type { AppThunk } from '../store';
import { selectSnapshot, streamUpdateReceived } from './liveSlice';
import { refreshLiveData } from './refreshLiveData';

const IDLE_TIMEOUT_MS = STREAM_HEARTBEAT_INTERVAL_MS + 15_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export const roundEventsReceived = createAction<RoundEvent[]>('live/roundEventsReceived');

function storeSnapshot(snapshot: LiveSnapshot): AppThunk {
  return (dispatch) =>
    void dispatch(streamUpdateReceived({ snapshot, receivedAt: new Date().toISOString() }));
}

function handleStatus(status: StreamStatus): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const snapshot = selectSnapshot(getState());
    if (snapshot && buildSnapshotEtag(snapshot) === buildSnapshotEtag(status)) {
      dispatch(storeSnapshot(snapshot));
    } else if (!snapshot || status.snapshotVersion >= snapshot.snapshotVersion) {
      await dispatch(refreshLiveData());
    }
  };
}

function handleDelta(delta: SnapshotDelta): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const snapshot = selectSnapshot(getState());
    if (snapshot?.snapshotVersion === delta.previousVersion) {
      dispatch(storeSnapshot(applySnapshotDelta(snapshot, delta)));
    } else if (!snapshot || delta.snapshotVersion > snapshot.snapshotVersion) {
      await dispatch(refreshLiveData());
    }
  };
}

function handleMessage({ event, data }: EventSourceMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsStreamConnected(getState())) dispatch(streamConnected());
    if (event === 'status')
      await dispatch(handleStatus(streamStatusSchema.parse(JSON.parse(data))));
    if (event === 'delta') await dispatch(handleDelta(snapshotDeltaSchema.parse(JSON.parse(data))));
    if (event === 'events')
      dispatch(roundEventsReceived(eventsResponseSchema.parse(JSON.parse(data))));
  };
}

/** Exponential backoff with jitter, so that phones do not return to a restarted server together. */
function computeReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Holds GET /scores/stream open until the returned function is called. */
export function openScoreStream(): AppThunk<() => void> {
  return (dispatch, getState, services) => {
    const controller = new AbortController();
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    async function connectStream(failureCount: number): Promise<void> {
      const startedAtMs = Date.now();
      // A stream that ends and one that fails are both reopened, and the poll covers the gap.
      await Promise.allSettled([
        readEventStream(
          { ...services, token: getState().token.value },
          {
            path: '/scores/stream',
            idleTimeoutMs: IDLE_TIMEOUT_MS,
            signal: controller.signal,
            onMessage: async (message) => {
              if (!controller.signal.aborted) await dispatch(handleMessage(message));
            },
          },
        ),
      ]);
      if (controller.signal.aborted) return;
      const wasStable =
        selectIsStreamConnected(getState()) &&
        Date.now() - startedAtMs > STREAM_HEARTBEAT_INTERVAL_MS;
      const nextFailureCount = wasStable ? 0 : failureCount + 1;
      dispatch(streamDisconnected());
      reconnectTimer = setTimeout(
        () => void connectStream(nextFailureCount),
        computeReconnectDelayMs(nextFailureCount),
      );
    }

    void connectStream(0);
    return () => {
      controller.abort();
      clearTimeout(reconnectTimer);
      dispatch(streamDisconnected());
    };
  };
}
