import { pickBy } from 'es-toolkit';
import * as z from 'zod';

const ENCRYPTION_KEY_BYTES = 32;

const httpUrl = z.url({ protocol: /^https?$/ });
const baseUrl = httpUrl.transform((url) => url.replace(/\/+$/, ''));
const positiveInteger = z.coerce.number().pipe(z.int32().positive());
const port = z.string().transform(Number).pipe(z.int().min(0).max(65_535));

const encryptionKey = z
  .base64()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === ENCRYPTION_KEY_BYTES, `expected ${ENCRYPTION_KEY_BYTES} bytes`);

const urlList = z
  .string()
  .transform((text) => text.split(',').filter((url) => url.trim() !== ''))
  .pipe(z.array(httpUrl).min(1));

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PORT: port,
  TOKEN_ENCRYPTION_KEY: encryptionKey,
  GAME_API_URL: baseUrl,
  GAME_LOGIN_URL: httpUrl,
  GAME_WEB_LOGIN_URL: httpUrl,
  GAME_TOKEN_URL: httpUrl,
  NEWS_FEED_URLS: urlList,
  PUSH_RELAY_URL: baseUrl.optional(),
  PUSH_RELAY_TOKEN: z.string().optional(),
  IOS_BUNDLE_ID: z.string().default('app.parciometro'),
  CAPTAIN_FACTOR: z.coerce.number().positive().default(1.5),
  GAME_CLIENT_ID: z.string().default('cartola-web@apps.globoid'),
  GAME_POLL_INTERVAL_MS: positiveInteger.default(5_000),
  GAME_IDLE_POLL_INTERVAL_MS: positiveInteger.default(30_000),
  GAME_TIMEOUT_MS: positiveInteger.default(8_000),
  GAME_CONCURRENCY: positiveInteger.default(10),
  GAME_REQUESTS_PER_SECOND: positiveInteger.default(50),
  GAME_REQUESTS_PER_ADDRESS: positiveInteger.default(5_000),
  LOGIN_ATTEMPTS_PER_ADDRESS: positiveInteger.default(200),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const configSchema = environmentSchema.transform((variables) => ({
  databaseUrl: variables.DATABASE_URL,
  port: variables.PORT,
  tokenEncryptionKey: variables.TOKEN_ENCRYPTION_KEY,
  gameApiUrl: variables.GAME_API_URL,
  gameLoginUrl: variables.GAME_LOGIN_URL,
  gameWebLoginUrl: variables.GAME_WEB_LOGIN_URL,
  gameTokenUrl: variables.GAME_TOKEN_URL,
  newsFeedUrls: variables.NEWS_FEED_URLS,
  pushRelayUrl: variables.PUSH_RELAY_URL,
  pushRelayToken: variables.PUSH_RELAY_TOKEN,
  iosBundleId: variables.IOS_BUNDLE_ID,
  captainFactor: variables.CAPTAIN_FACTOR,
  gameClientId: variables.GAME_CLIENT_ID,
  pollIntervalMs: variables.GAME_POLL_INTERVAL_MS,
  idlePollIntervalMs: variables.GAME_IDLE_POLL_INTERVAL_MS,
  gameTimeoutMs: variables.GAME_TIMEOUT_MS,
  gameConcurrency: variables.GAME_CONCURRENCY,
  gameRequestsPerSecond: variables.GAME_REQUESTS_PER_SECOND,
  gameRequestsPerAddress: variables.GAME_REQUESTS_PER_ADDRESS,
  loginAttemptsPerAddress: variables.LOGIN_ATTEMPTS_PER_ADDRESS,
  trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
  databasePoolSize: variables.DATABASE_POOL_SIZE,
  metricsPort: variables.METRICS_PORT,
  logLevel: variables.LOG_LEVEL,
}));

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** A blank variable counts as unset. Messages omit values, since some are secrets. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = pickBy(environment, (value) => Boolean(value?.trim()));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'missing' : undefined),
  });
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid environment. ${issues.join('; ')}`);
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseGameApiUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ GAME_API_URL: true }), environment).GAME_API_URL;
}
