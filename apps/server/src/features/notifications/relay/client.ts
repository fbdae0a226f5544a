import { chunk, countBy, uniq } from 'es-toolkit';
import * as z from 'zod';
import type { Services } from '../../../createServices';
import { fetchBytes } from '../../../shared/fetchBytes';
import { buildRelayEntries, type AlertContext, type DeviceAlert, type RelayEntry } from './entries';
import { listFailures, relayLogSchema, type PushFailure } from './failures';

const MAX_ENTRY_COUNT_PER_REQUEST = 100;
/** Below the database's timeout for an idle transaction, since the job's stays open meanwhile. */
const RELAY_TIMEOUT_MS = 10_000;

const relayResponseSchema = z.object({
  counts: z.int().optional(),
  logs: z.array(relayLogSchema).nullish(),
});

interface DeliveryReport {
  unregisteredTokens: string[];
  retryTokens: string[];
  /** Whether a platform reported an exceeded quota. */
  isThrottled: boolean;
}

export interface RelayClient {
  /** Never rejects: the tokens of a failed request are in `retryTokens`. */
  sendAlerts: (alerts: readonly DeviceAlert[], context: AlertContext) => Promise<DeliveryReport>;
}

function buildDeliveryReport(failures: readonly PushFailure[]): DeliveryReport {
  const listTokens = (...kinds: PushFailure['kind'][]): string[] =>
    uniq(failures.filter(({ kind }) => kinds.includes(kind)).map(({ pushToken }) => pushToken));
  return {
    unregisteredTokens: listTokens('unregistered'),
    retryTokens: listTokens('transient', 'throttled'),
    isThrottled: failures.some(({ kind }) => kind === 'throttled'),
  };
}

/** A client of the gorush HTTP API at `relayUrl`. */
export function createRelayClient(
  relayUrl: string,
  { config, logger }: Pick<Services, 'config' | 'logger'>,
): RelayClient {
  const { iosBundleId, pushRelayToken } = config;
  const headers = {
    'Content-Type': 'application/json',
    ...(pushRelayToken && { Authorization: `Bearer ${pushRelayToken}` }),
  };

  async function postEntries(entries: RelayEntry[]): Promise<z.infer<typeof relayResponseSchema>> {
    const { status, bytes } = await fetchBytes(`${relayUrl}/api/push`, {
      method: 'POST',
      headers,
      // fetch validates a string body character by character, which a buffer avoids.
      body: Buffer.from(JSON.stringify({ notifications: entries })),
      signal: AbortSignal.timeout(RELAY_TIMEOUT_MS),
    });
    if (status !== 200) throw new Error(`relay status must be 200, received ${status}`);
    return relayResponseSchema.parse(JSON.parse(bytes.toString()));
  }

  async function sendEntries(entries: RelayEntry[]): Promise<PushFailure[]> {
    const tokens = entries.flatMap((entry) => entry.tokens);
    const tokenCount = tokens.length;
    try {
      const { counts = tokenCount, logs } = await postEntries(entries);
      if (counts < tokenCount) {
        logger.warn({ tokenCount, counts }, 'relay dropped alerts of a disabled platform');
      }
      if (logs?.length) {
        logger.warn({ errors: countBy(logs, ({ error = '' }) => error) }, 'relay reported errors');
      }
      return listFailures(entries, logs ?? []);
    } catch (err) {
      logger.warn({ err, tokenCount }, 'relay request failed');
      return tokens.map((pushToken) => ({ pushToken, kind: 'transient' }));
    }
  }

  return {
    sendAlerts: async (alerts, { event, expiresAt }) => {
      const entries = buildRelayEntries(alerts, { event, expiresAt, iosBundleId });
      const requests = chunk(entries, MAX_ENTRY_COUNT_PER_REQUEST).map(sendEntries);
      return buildDeliveryReport((await Promise.all(requests)).flat());
    },
  };
}
