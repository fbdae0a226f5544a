import { idSchema, localeSchema, MAX_FOLLOWED_TEAM_COUNT } from '@parciometro/domain';
import * as z from 'zod';
import { tokenSchema } from './parameters';

/** PUT and DELETE /devices/{installationId} */
export const deviceParamsSchema = z.object({ installationId: z.uuid() });

export const deviceRequestSchema = z.object({
  pushToken: tokenSchema.max(1024),
  platform: z.enum(['ios', 'android']),
  locale: localeSchema,
  teamIds: z.array(idSchema).max(MAX_FOLLOWED_TEAM_COUNT),
});
export type DeviceRequest = z.infer<typeof deviceRequestSchema>;

export const deviceResponseSchema = z.object({
  /** False when the server has no push relay, so goals reach the phone only over the stream. */
  isPushEnabled: z.boolean(),
});
export type DeviceResponse = z.infer<typeof deviceResponseSchema>;
