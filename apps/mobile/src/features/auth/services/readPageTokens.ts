import { webLoginRequestSchema, type WebLoginRequest } from '@parciometro/contract';
import * as z from 'zod';
import type { PageMessage } from '@/platform/webSignInView';

const storedTokensSchema = z
  .object({ access_token: z.string(), refresh_token: z.string() })
  .transform((tokens) => ({ accessToken: tokens.access_token, refreshToken: tokens.refresh_token }))
  .pipe(webLoginRequestSchema);

/** Null unless the message holds OIDC tokens and comes from the origin of `pageUrl`. */
export function readPageTokens(message: PageMessage, pageUrl: string): WebLoginRequest | null {
  try {
    if (new URL(message.senderUrl).origin !== new URL(pageUrl).origin) return null;
    return storedTokensSchema.parse(JSON.parse(message.data));
  } catch {
    return null;
  }
}
