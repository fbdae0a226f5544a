import { createHash } from 'node:crypto';
import type { Session } from '@parciometro/domain';
import type { Queryable } from '../../shared/database';

export interface StoredAccount {
  gameTeamId: number;
  encryptedCredentials: Buffer;
}

const ACCOUNT_COLUMNS =
  'game_team_id AS "gameTeamId", encrypted_credentials AS "encryptedCredentials"';

/** Matches no row once a sign-in or a refresh has replaced the credentials. */
const UNCHANGED_ACCOUNT_CONDITION = 'game_team_id = $1 AND encrypted_credentials = $2';

/** A session token is 256 random bits, so its hash needs no salt or key stretching. */
function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** The account's other sessions stay valid, and use the new credentials. */
export async function insertSession(
  database: Queryable,
  account: StoredAccount,
  { token, expiresAt }: Pick<Session, 'token' | 'expiresAt'>,
): Promise<void> {
  await database.query(
    `WITH account AS (
       INSERT INTO accounts (game_team_id, encrypted_credentials) VALUES ($1, $2)
       ON CONFLICT (game_team_id)
       DO UPDATE SET encrypted_credentials = $2, refresh_lease_expires_at = NULL
       RETURNING game_team_id
     )
     INSERT INTO sessions (token_hash, game_team_id, expires_at)
     SELECT $3, game_team_id, $4 FROM account`,
    [account.gameTeamId, account.encryptedCredentials, hashToken(token), expiresAt],
  );
}

export async function findAccountByToken(
  database: Queryable,
  token: string,
): Promise<StoredAccount | undefined> {
  const { rows } = await database.query<StoredAccount>(
    `SELECT ${ACCOUNT_COLUMNS} FROM sessions JOIN accounts USING (game_team_id)
     WHERE token_hash = $1 AND expires_at > now()`,
    [hashToken(token)],
  );
  return rows[0];
}

export async function findAccount(
  database: Queryable,
  gameTeamId: number,
): Promise<StoredAccount | undefined> {
  const { rows } = await database.query<StoredAccount>(
    `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE game_team_id = $1`,
    [gameTeamId],
  );
  return rows[0];
}

/** False if another request holds the lease, or the account has changed or been deleted. */
export async function acquireRefreshLease(
  database: Queryable,
  account: StoredAccount,
  durationMs: number,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE accounts SET refresh_lease_expires_at = now() + $3 * interval '1 millisecond'
     WHERE ${UNCHANGED_ACCOUNT_CONDITION}
       AND (refresh_lease_expires_at IS NULL OR refresh_lease_expires_at <= now())`,
    [account.gameTeamId, account.encryptedCredentials, durationMs],
  );
  return rowCount === 1;
}

/** Also stores the credentials of `nextAccount`. */
export async function releaseRefreshLease(
  database: Queryable,
  account: StoredAccount,
  nextAccount: StoredAccount,
): Promise<void> {
  await database.query(
    `UPDATE accounts SET encrypted_credentials = $3, refresh_lease_expires_at = NULL
     WHERE ${UNCHANGED_ACCOUNT_CONDITION}`,
    [account.gameTeamId, account.encryptedCredentials, nextAccount.encryptedCredentials],
  );
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}

export async function deleteExpiredSessions(database: Queryable): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
}

export async function deleteAccount(database: Queryable, gameTeamId: number): Promise<void> {
  await database.query('DELETE FROM accounts WHERE game_team_id = $1', [gameTeamId]);
}

export async function deleteAccountIfUnchanged(
  database: Queryable,
  account: StoredAccount,
): Promise<void> {
  await database.query(`DELETE FROM accounts WHERE ${UNCHANGED_ACCOUNT_CONDITION}`, [
    account.gameTeamId,
    account.encryptedCredentials,
  ]);
}

/** Deletes every account without a session, or only the one of `gameTeamId`. */
export async function deleteOrphanedAccounts(
  database: Queryable,
  gameTeamId: number | null = null,
): Promise<void> {
  // A concurrent sign-in's session is invisible to this statement, but its credentials are not.
  await database.query(
    `DELETE FROM accounts WHERE (game_team_id, encrypted_credentials) IN (
       SELECT game_team_id, encrypted_credentials FROM accounts AS account
       WHERE ($1::integer IS NULL OR game_team_id = $1)
         AND NOT EXISTS (SELECT FROM sessions WHERE game_team_id = account.game_team_id)
     )`,
    [gameTeamId],
  );
}
