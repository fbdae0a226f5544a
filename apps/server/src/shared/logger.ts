import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

const SECRET_KEYS = [
  'password',
  'email',
  'token',
  'accessToken',
  'refreshToken',
  'pushToken',
  'authorization',
];

// pg attaches its client, and the values of a rejected row, to errors; ky attaches the request.
const SECRET_ERROR_PATHS = ['err.client', 'err.detail', 'err.options', 'err.request'];

export function createLogger(level: string, destination?: DestinationStream): Logger {
  const paths = [...SECRET_KEYS, ...SECRET_KEYS.map((key) => `*.${key}`), ...SECRET_ERROR_PATHS];
  return pino({ level, redact: { paths, remove: true } }, destination);
}
