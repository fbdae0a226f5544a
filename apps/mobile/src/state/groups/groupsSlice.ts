import { groupSchema, type Group } from '@parciometro/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { selectFollowedTeamIds } from '../followedTeams';
import type { RootState } from '../store';
import { upsertById } from '../upsertById';

export const groupsStateSchema = z.object({ groups: z.array(groupSchema) });

const initialState: z.infer<typeof groupsStateSchema> = { groups: [] };

export const groupsSlice = createSlice({
  name: 'groups',
  initialState,
  reducers: {
    groupSaved(state, action: PayloadAction<Group>) {
      upsertById(state.groups, action.payload);
    },
    groupDeleted(state, action: PayloadAction<string>) {
      state.groups = state.groups.filter(({ id }) => id !== action.payload);
    },
  },
});

export const { groupDeleted, groupSaved } = groupsSlice.actions;

/** A stored group keeps the ids of unfollowed teams, so that undoing a removal restores them. */
export const selectGroups = createSelector(
  [(state: RootState) => state.groups.groups, selectFollowedTeamIds],
  (groups, followedTeamIds): Group[] => {
    const followedIds = new Set(followedTeamIds);
    return groups.map((group) => ({
      ...group,
      teamIds: group.teamIds.filter((teamId) => followedIds.has(teamId)),
    }));
  },
);
