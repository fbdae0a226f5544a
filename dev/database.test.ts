import { afterEach, expect, test, vi } from 'vitest';
import { recreateDevDatabase } from './database';
import { startHttpService } from './listen';

afterEach(() => vi.unstubAllEnvs());

/** Points DATABASE_URL at a port on which nothing listens. */
async function stubDatabaseUrl(databaseName) {
  const service = await startHttpService(() => {});
  await service.stop();
  vi.stubEnv('DATABASE_URL', `${service.url.replace('http', 'postgres')}/${databaseName}`);
}

test('refuses to drop the database that DATABASE_URL names', async () => {
  await stubDatabaseUrl('parciometro_dev');

  await expect(recreateDevDatabase()).rejects.toThrow('DATABASE_URL names parciometro_dev');
});

test('says what to do when PostgreSQL is unreachable', async () => {
  await stubDatabaseUrl('postgres');

  await expect(recreateDevDatabase()).rejects.toThrow(
    /ECONNREFUSED.*Start it, or set DATABASE_URL=/,
  );
});
