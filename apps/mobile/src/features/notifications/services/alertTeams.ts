import { createSelector } from '@reduxjs/toolkit';
import { selectFollowedTeamIds, selectOwnTeamId } from '@/state';

/** The followed teams with the user's own first, so that an alert names and opens it. */
export const selectAlertTeamIds = createSelector(
  [selectFollowedTeamIds, selectOwnTeamId],
  (teamIds, ownTeamId) => [
    ...teamIds.filter((teamId) => teamId === ownTeamId),
    ...teamIds.filter((teamId) => teamId !== ownTeamId),
  ],
);
