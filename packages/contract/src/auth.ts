import * as z from 'zod';
import { tokenSchema } from './parameters';

/** POST /auth/login. The response is a Session. */
export const loginRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(254).check(z.email()),
  password: z.string().min(1).max(256),
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** GET /auth/web-login */
export const webLoginPageSchema = z.object({
  url: z.string(),
  /** The localStorage key under which the page stores its tokens, as a JSON string. */
  storageKey: z.string(),
});
export type WebLoginPage = z.infer<typeof webLoginPageSchema>;

/** POST /auth/web-login. The response is a Session. */
export const webLoginRequestSchema = z.object({
  accessToken: tokenSchema,
  refreshToken: tokenSchema,
});
export type WebLoginRequest = z.infer<typeof webLoginRequestSchema>;
