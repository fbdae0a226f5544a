import { zodResolver } from '@hookform/resolvers/zod';
import { groupSchema, type Group } from '@parciometro/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

const groupFormSchema = groupSchema
  .pick({ name: true })
  .extend({ teamIds: groupSchema.shape.teamIds.min(1) });
export type GroupFormValues = z.infer<typeof groupFormSchema>;

/** The form of `group`, or of a new group when it is null. */
export function useGroupForm(group: Group | null): UseFormReturn<GroupFormValues> {
  return useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name: group?.name ?? '', teamIds: group?.teamIds ?? [] },
  });
}
