import { liveSnapshotSchema, roundEventSchema, type LiveSnapshot } from '@parciometro/domain';
import * as z from 'zod';
import { allowBlank, createIntegerParameter } from './parameters';

/** The ETag of GET /scores/live. A phone derives it too, after applying changes from the stream. */
export function buildSnapshotEtag({ snapshotVersion, staleSince }: StreamStatus): string {
  const staleSuffix = staleSince === null ? '' : `-${Date.parse(staleSince)}`;
  return `W/"${snapshotVersion}${staleSuffix}"`;
}

/** GET /events: the events of the round in progress, else of the last final round; oldest first. */
export const eventsQuerySchema = z.object({
  afterId: allowBlank(createIntegerParameter(z.int()).optional()),
});

/** Also the data of the stream's `events` message. */
export const eventsResponseSchema = z.array(roundEventSchema);

export const STREAM_HEARTBEAT_INTERVAL_MS = 25_000;

/**
 * GET /scores/stream, message `status`. It is sent on connection, as the heartbeat, and in place of
 * a change that a delta cannot express (season, round or market status, or a removed entry).
 * A phone whose snapshot differs from it refetches the snapshot.
 */
export const streamStatusSchema = liveSnapshotSchema.pick({
  snapshotVersion: true,
  staleSince: true,
});
export type StreamStatus = z.infer<typeof streamStatusSchema>;

/** GET /scores/stream, message `delta`: the scores and matches that are new or changed. */
export const snapshotDeltaSchema = liveSnapshotSchema
  .pick({ snapshotVersion: true, updatedAt: true, scores: true, matches: true })
  .extend({ previousVersion: z.int() });
export type SnapshotDelta = z.infer<typeof snapshotDeltaSchema>;

function mergeById<Item>(
  items: Item[],
  changedItems: Item[],
  getId: (item: Item) => number,
): Item[] {
  if (changedItems.length === 0) return items;
  return [...new Map([...items, ...changedItems].map((item) => [getId(item), item])).values()];
}

/** Requires `delta.previousVersion` to equal `snapshot.snapshotVersion`. */
export function applySnapshotDelta(snapshot: LiveSnapshot, delta: SnapshotDelta): LiveSnapshot {
  return {
    ...snapshot,
    snapshotVersion: delta.snapshotVersion,
    updatedAt: delta.updatedAt,
    staleSince: null,
    scores: mergeById(snapshot.scores, delta.scores, (score) => score.playerId),
    matches: mergeById(snapshot.matches, delta.matches, (match) => match.matchId),
  };
}
