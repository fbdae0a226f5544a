/** Secure storage for the session token. */
export interface TokenStore {
  /** Null if no token is stored, or the stored one belongs to another account. */
  readToken: (gameTeamId: number) => Promise<string | null>;
  writeToken: (gameTeamId: number, token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
