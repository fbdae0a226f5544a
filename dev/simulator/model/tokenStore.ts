import { randomUUID } from 'node:crypto';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

export interface OidcTokens {
  access_token: string;
  refresh_token: string;
  id_token: string;
}

function encodeJwt(teamId: number, expiresAtMs: number): string {
  const accountId = `account-${teamId}`;
  const claims = { sub: accountId, globo_id: accountId, exp: Math.floor(expiresAtMs / 1000) };
  // The signature is random: the store looks tokens up and never verifies one.
  return [{ alg: 'RS256', typ: 'JWT' }, claims, randomUUID()]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
}

export class TokenStore {
  private readonly accessGrants = new Map<string, { teamId: number; expiresAtMs: number }>();
  private readonly teamIdsByRefreshToken = new Map<string, number>();

  /** Issues the `glbId` of a password sign-in, which cannot be refreshed. */
  issuePasswordToken(teamId: number): string {
    const token = randomUUID();
    this.accessGrants.set(token, { teamId, expiresAtMs: Infinity });
    return token;
  }

  issueOidcTokens(teamId: number): OidcTokens {
    const expiresAtMs = Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
    const tokens = {
      access_token: encodeJwt(teamId, expiresAtMs),
      refresh_token: randomUUID(),
      id_token: encodeJwt(teamId, expiresAtMs),
    };
    this.accessGrants.set(tokens.access_token, { teamId, expiresAtMs });
    this.teamIdsByRefreshToken.set(tokens.refresh_token, teamId);
    return tokens;
  }

  /** A refresh token is valid once. */
  rotateTokens(refreshToken: string): OidcTokens | undefined {
    const teamId = this.teamIdsByRefreshToken.get(refreshToken);
    this.teamIdsByRefreshToken.delete(refreshToken);
    return teamId === undefined ? undefined : this.issueOidcTokens(teamId);
  }

  findTeamId(accessToken: string): number | undefined {
    const grant = this.accessGrants.get(accessToken);
    return grant && grant.expiresAtMs > Date.now() ? grant.teamId : undefined;
  }

  expireAccessTokens(): void {
    this.accessGrants.clear();
  }

  revokeTokens(): void {
    this.accessGrants.clear();
    this.teamIdsByRefreshToken.clear();
  }
}
