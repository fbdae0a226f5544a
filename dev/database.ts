import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEV_DATABASE_NAME = 'parciometro_dev';
const TEST_DATABASE_PREFIX = 'parciometro_test_';
const CONNECTION_TIMEOUT_MS = 10_000;

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

function getMaintenanceUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`
  );
}

function describeFailure(error: unknown): string {
  // A host name with several addresses fails with an AggregateError that has no message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}

async function executeStatement(statement: string): Promise<void> {
  const client = new Client({
    connectionString: getMaintenanceUrl(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw new Error(
      `PostgreSQL failed (${describeFailure(error)}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a user with CREATEDB.`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

function buildDatabaseUrl(databaseName: string): string {
  const url = URL.parse(getMaintenanceUrl());
  if (!url) {
    throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:5432/postgres.');
  }
  if (url.pathname === `/${databaseName}`) {
    throw new Error(
      `DATABASE_URL names ${databaseName}, which is recreated on every start. Name the postgres database instead.`,
    );
  }
  url.pathname = `/${databaseName}`;
  return url.href;
}

function dropDatabase(databaseName: string): Promise<void> {
  return executeStatement(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}

function createDatabase(databaseName: string): Promise<void> {
  return executeStatement(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Replaces the dev database with an empty one and returns its URL. */
export async function recreateDevDatabase(): Promise<string> {
  const url = buildDatabaseUrl(DEV_DATABASE_NAME);
  await dropDatabase(DEV_DATABASE_NAME);
  await createDatabase(DEV_DATABASE_NAME);
  return url;
}

/** Creates an empty database with a unique name, so that test files can run in parallel. */
export async function createTestDatabase(): Promise<TemporaryDatabase> {
  const databaseName = TEST_DATABASE_PREFIX + randomBytes(6).toString('hex');
  const url = buildDatabaseUrl(databaseName);
  await createDatabase(databaseName);
  return { url, drop: () => dropDatabase(databaseName) };
}
