import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { gameCredentialsSchema, type GameCredentials } from '../../game/account/credentials';
import { ApiError } from '../../shared/apiError';
import type { StoredAccount } from './repository';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/** The layout is nonce, ciphertext, tag. The tag covers `gameTeamId`, so rows cannot be swapped. */
export function encryptCredentials(
  key: Buffer,
  gameTeamId: number,
  credentials: GameCredentials,
): StoredAccount {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce, { authTagLength: AUTH_TAG_BYTES });
  cipher.setAAD(Buffer.from(String(gameTeamId)));
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(credentials)), cipher.final()]);
  return {
    gameTeamId,
    encryptedCredentials: Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]),
  };
}

/** Throws `unauthorized`, so that users sign in again after TOKEN_ENCRYPTION_KEY has changed. */
export function decryptCredentials(key: Buffer, account: StoredAccount): GameCredentials {
  const bytes = account.encryptedCredentials;
  const nonce = bytes.subarray(0, NONCE_BYTES);
  const ciphertext = bytes.subarray(NONCE_BYTES, -AUTH_TAG_BYTES);
  try {
    const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: AUTH_TAG_BYTES });
    decipher.setAAD(Buffer.from(String(account.gameTeamId)));
    decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
    const plaintext = Buffer.concat([decipher.update(ciphertext), decipher.final()]);
    return gameCredentialsSchema.parse(JSON.parse(plaintext.toString()));
  } catch {
    // No `cause`: a parse error can quote the plaintext.
    throw new ApiError('unauthorized', 'The stored credentials cannot be decrypted');
  }
}
