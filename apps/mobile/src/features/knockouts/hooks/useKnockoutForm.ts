import { zodResolver } from '@hookform/resolvers/zod';
import {
  findStartRoundError,
  getEarliestStartRound,
  KNOCKOUT_SIZES,
  knockoutLeagueSchema,
  type KnockoutLeague,
  type MarketStatus,
} from '@parciometro/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

const fieldsSchema = knockoutLeagueSchema.pick({
  name: true,
  size: true,
  startRound: true,
  teams: true,
});

export type KnockoutFormValues = z.infer<typeof fieldsSchema>;

/** The form of `knockout`, or of a new knockout when it is undefined. */
export function useKnockoutForm(
  knockout: KnockoutLeague | undefined,
  market: MarketStatus,
): UseFormReturn<KnockoutFormValues> {
  const schema = fieldsSchema
    .refine(({ size, teams }) => teams.length === size, { path: ['size'] })
    .refine((schedule) => findStartRoundError(schedule, market) === null, { path: ['startRound'] });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: knockout?.name ?? '',
      size: knockout?.size ?? KNOCKOUT_SIZES[0],
      startRound: knockout?.startRound ?? getEarliestStartRound(market),
      teams: knockout?.teams ?? [],
    },
  });
}
