import type { BackupContent, ImportPlan } from '@parciometro/domain';
import { createSelector } from '@reduxjs/toolkit';
import {
  followTeams,
  groupSaved,
  knockoutSaved,
  selectFollowedTeams,
  selectGroups,
  selectKnockouts,
  type AppThunk,
} from '@/state';

export const selectBackupContent = createSelector(
  [selectFollowedTeams, selectGroups, selectKnockouts],
  (followedTeams, groups, knockouts): BackupContent => ({ followedTeams, groups, knockouts }),
);

/** `replacedIds` are the ids of the conflicting knockouts that the user agreed to replace. */
export function applyImport(plan: ImportPlan, replacedIds: readonly string[]): AppThunk {
  return (dispatch) => {
    const replacements = plan.conflicts
      .map(({ imported }) => imported)
      .filter(({ id }) => replacedIds.includes(id));
    // With source `search`, the teams stay after a sign-out.
    dispatch(followTeams(plan.newTeams, 'search'));
    for (const group of plan.changedGroups) dispatch(groupSaved(group));
    for (const knockout of [...plan.newKnockouts, ...replacements])
      dispatch(knockoutSaved(knockout));
  };
}
