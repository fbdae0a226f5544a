import { expect, test } from 'vitest';
import { createLogger } from './logger';

test('removes credentials from a log entry', () => {
  const lines: string[] = [];
  const logger = createLogger('info', { write: (line) => lines.push(line) });
  const err = Object.assign(new Error('failed'), { client: { connectionString: 'secret' } });

  logger.info({ token: 'secret', body: { password: 'secret', teamId: 7 }, err });

  expect(lines[0]).not.toContain('secret');
  expect(JSON.parse(lines[0]).body).toEqual({ teamId: 7 });
});
