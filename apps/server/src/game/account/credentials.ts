import * as z from 'zod';

const passwordCredentialsSchema = z.object({
  type: z.literal('password'),
  accessToken: z.string(),
});

const oidcCredentialsSchema = z.object({
  type: z.literal('oidc'),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type OidcCredentials = z.infer<typeof oidcCredentialsSchema>;

/** The game's tokens, by the sign-in flow that issued them. Only `oidc` tokens can be refreshed. */
export const gameCredentialsSchema = z.discriminatedUnion('type', [
  passwordCredentialsSchema,
  oidcCredentialsSchema,
]);
export type GameCredentials = z.infer<typeof gameCredentialsSchema>;

/** For requests with a secret: fetch resends bodies and custom headers to a redirect's host. */
export const NO_REDIRECT = { redirect: 'error' } as const;

export function buildAuthHeaders(
  { type, accessToken }: GameCredentials,
  siteOrigin: string,
): Record<string, string> {
  if (type === 'password') return { 'X-GLB-Token': accessToken };
  return {
    Authorization: `Bearer ${accessToken}`,
    'X-GLB-Auth': 'oidc',
    'X-GLB-App': 'cartola_web',
    Origin: siteOrigin,
    Referer: siteOrigin,
  };
}
