import { chunk, countBy, uniq } from 'es-toolkit';
import * as z from 'zod';
import type { Services } from '../../../createServices';
import { buildRelayEntries, type AlertContext, type DeviceAlert, type RelayEntry } from './entries';
import { listFailures, relayLogSchema, type PushFailure } from './failures';
import { postJson } from './postJson';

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
  const pushUrl = new URL(`${relayUrl}/api/push`);
  const requestOptions = { bearerToken: pushRelayToken, timeoutMs: RELAY_TIMEOUT_MS };

  async function sendEntries(entries: RelayEntry[]): Promise<PushFailure[]> {
    const tokens = entries.flatMap((entry) => entry.tokens);
    const tokenCount = tokens.length;
    try {
      const response = await postJson(pushUrl, { notifications: entries }, requestOptions);
      const { counts = tokenCount, logs } = relayResponseSchema.parse(response);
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
