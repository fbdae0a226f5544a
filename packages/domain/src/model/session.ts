import * as z from 'zod';
import { idSchema, timestampSchema } from './primitives';
import { teamSchema } from './team';

export const sessionSchema = z
  .object({
    token: z.string(),
    gameTeamId: idSchema,
    nickname: z.string(),
    expiresAt: timestampSchema,
    team: teamSchema,
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
