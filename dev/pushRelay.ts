import { Hono } from 'hono';
import { z } from 'zod';
import { serveApp, type HttpService, type ListenOptions } from './listen';

const IOS_PLATFORM = 1;
const ANDROID_PLATFORM = 2;
const MAX_NOTIFICATION_COUNT = 100;
const MAX_ANDROID_TOKEN_COUNT = 500;
const UNREGISTERED_ERRORS = {
  [IOS_PLATFORM]: 'Unregistered',
  [ANDROID_PLATFORM]: 'Requested entity was not found.',
};

const notificationSchema = z
  .looseObject({
    tokens: z.array(z.string().min(1)).min(1),
    platform: z.literal([IOS_PLATFORM, ANDROID_PLATFORM]),
    title: z.string().optional(),
    message: z.string().optional(),
  })
  .refine(
    ({ platform, tokens }) => platform === IOS_PLATFORM || tokens.length <= MAX_ANDROID_TOKEN_COUNT,
    `tokens must have at most ${MAX_ANDROID_TOKEN_COUNT} entries for Android`,
  );

const pushRequestSchema = z.object({
  notifications: z.array(notificationSchema).min(1).max(MAX_NOTIFICATION_COUNT),
});

export type RelayNotification = z.infer<typeof notificationSchema>;

interface PushRelayOptions extends ListenOptions {
  bearerToken?: string;
  onNotification?: (notification: RelayNotification) => void;
}

export interface PushRelay extends HttpService {
  /** The entries of every accepted request, in order of arrival. */
  notifications: RelayNotification[];
  /** Responds to the next `requestCount` requests with 500 and records nothing for them. */
  failRequests: (requestCount: number) => void;
  /** Reports `token` as a failed push. `error` defaults to the platform's "unregistered" error. */
  rejectToken: (token: string, error?: string) => void;
}

/** Starts a stand-in for the gorush HTTP API. It delivers nothing. */
export async function startPushRelay(options: PushRelayOptions = {}): Promise<PushRelay> {
  const { bearerToken, onNotification } = options;
  const notifications: RelayNotification[] = [];
  const errorsByToken = new Map<string, string | undefined>();
  let pendingFailureCount = 0;

  function listFailures({ tokens, platform }: RelayNotification): object[] {
    return tokens
      .filter((token) => errorsByToken.has(token))
      .map((token) => ({
        type: 'failed-push',
        platform: platform === IOS_PLATFORM ? 'ios' : 'android',
        token,
        error: errorsByToken.get(token) ?? UNREGISTERED_ERRORS[platform],
      }));
  }

  const app = new Hono().post('/api/push', async (c) => {
    if (bearerToken && c.req.header('Authorization') !== `Bearer ${bearerToken}`) {
      return c.json({ code: 401, message: 'Invalid bearer token' }, 401);
    }
    if (pendingFailureCount > 0) {
      pendingFailureCount -= 1;
      return c.json({ code: 500, message: 'Injected failure' }, 500);
    }
    const request = pushRequestSchema.safeParse(await c.req.json().catch(() => null));
    if (!request.success) {
      return c.json({ code: 400, message: z.prettifyError(request.error) }, 400);
    }
    const entries = request.data.notifications;
    notifications.push(...entries);
    entries.forEach((entry) => onNotification?.(entry));
    return c.json({
      success: 'ok',
      counts: entries.reduce((count, entry) => count + entry.tokens.length, 0),
      logs: entries.flatMap(listFailures),
    });
  });

  return {
    ...(await serveApp(app, options)),
    notifications,
    failRequests: (requestCount) => {
      pendingFailureCount = requestCount;
    },
    rejectToken: (token, error) => void errorsByToken.set(token, error),
  };
}
