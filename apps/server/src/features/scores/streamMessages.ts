import { buildSnapshotEtag, type SnapshotDelta } from '@parciometro/contract';
import type { LiveSnapshot } from '@parciometro/domain';
import { differenceBy, pick } from 'es-toolkit';
import type { LiveState } from './liveRound';

type StreamedState = Pick<LiveState, 'snapshot' | 'events'>;

function formatMessage(name: 'status' | 'delta' | 'events', data: unknown): string {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

export function formatStatusMessage(snapshot: LiveSnapshot): string {
  return formatMessage('status', pick(snapshot, ['snapshotVersion', 'staleSince']));
}

function findChangedItems<Item>(items: Item[], previousItems: Item[]): Item[] {
  return differenceBy(items, previousItems, (item) => JSON.stringify(item));
}

function formatSnapshotMessage(snapshot: LiveSnapshot, previous: LiveSnapshot): string {
  if (buildSnapshotEtag(snapshot) === buildSnapshotEtag(previous)) return '';
  // Within a round, a poll never removes a score or a match.
  const isExpressibleAsDelta =
    snapshot.season === previous.season &&
    snapshot.round === previous.round &&
    snapshot.marketStatus === previous.marketStatus &&
    snapshot.snapshotVersion !== previous.snapshotVersion &&
    snapshot.staleSince === null;
  if (!isExpressibleAsDelta) return formatStatusMessage(snapshot);
  const delta: SnapshotDelta = {
    previousVersion: previous.snapshotVersion,
    snapshotVersion: snapshot.snapshotVersion,
    updatedAt: snapshot.updatedAt,
    scores: findChangedItems(snapshot.scores, previous.scores),
    matches: findChangedItems(snapshot.matches, previous.matches),
  };
  return formatMessage('delta', delta);
}

/** The messages that bring a client from `previous` to `state`; empty if nothing has changed. */
export function formatChangeMessages(state: StreamedState, previous: StreamedState): string {
  const lastEventId = previous.events.at(-1)?.eventId ?? 0;
  const newEvents = state.events.filter(({ eventId }) => eventId > lastEventId);
  const eventsMessage = newEvents.length > 0 ? formatMessage('events', newEvents) : '';
  return formatSnapshotMessage(state.snapshot, previous.snapshot) + eventsMessage;
}
