import * as z from 'zod';
import type { RelayEntry } from './entries';

export const relayLogSchema = z
  .object({ type: z.string(), notif_id: z.string(), token: z.string(), error: z.string() })
  .partial();
type RelayLog = z.infer<typeof relayLogSchema>;

type FailureKind = 'unregistered' | 'permanent' | 'throttled' | 'transient';

export interface PushFailure {
  pushToken: string;
  kind: FailureKind;
}

// The relay reports APNs errors by their reason, and FCM errors by their message or code.
const ERROR_PATTERNS: readonly [FailureKind, RegExp][] = [
  ['unregistered', /unregistered|not.?registered|ExpiredToken|entity was not found/i],
  ['unregistered', /not a valid FCM registration token/i],
  ['permanent', /BadDeviceToken|DeviceTokenNotForTopic|BadTopic|TopicDisallowed|Forbidden/],
  ['permanent', /PayloadTooLarge|message is too big|invalid.argument/i],
  ['permanent', /sender.?id.?mismatch|third.party.auth|auth error from APNS/i],
  ['throttled', /quota.exceeded|resource.exhausted/i],
];

function classifyError(error = ''): FailureKind {
  return ERROR_PATTERNS.find(([, pattern]) => pattern.test(error))?.[0] ?? 'transient';
}

/** The failures that `logs` report for the tokens of `entries`. */
export function listFailures(
  entries: readonly RelayEntry[],
  logs: readonly RelayLog[],
): PushFailure[] {
  const sentTokens = new Set(entries.flatMap(({ tokens }) => tokens));
  return logs
    .filter(({ type }) => type === 'failed-push')
    .flatMap(({ token = '', notif_id: entryId, error }): PushFailure[] => {
      const kind = classifyError(error);
      if (sentTokens.has(token)) return [{ pushToken: token, kind }];
      // A masked token identifies only its entry: enough to retry it, but not to delete a device.
      const tokens = entries.find((entry) => entry.notif_id === entryId)?.tokens ?? [];
      return kind === 'unregistered' ? [] : tokens.map((pushToken) => ({ pushToken, kind }));
    });
}
