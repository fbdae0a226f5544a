import {
  findNewTeams,
  followedTeamSchema,
  idSchema,
  MAX_FOLLOWED_TEAM_COUNT,
  type FollowedTeam,
} from '@parciometro/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { selectAccount } from '../session/accountSlice';
import { signedOut } from '../session/sessionActions';
import type { RootState } from '../store';

export const followedTeamsStateSchema = z.object({
  teams: z.array(followedTeamSchema),
  /** The team that a guest marked as their own. */
  guestTeamId: idSchema.nullable(),
});

const initialState: z.infer<typeof followedTeamsStateSchema> = { teams: [], guestTeamId: null };

export const followedTeamsSlice = createSlice({
  name: 'followedTeams',
  initialState,
  reducers: {
    /** Skips teams that are already followed. Adds none if the rest exceed the limit. */
    teamsFollowed(state, action: PayloadAction<FollowedTeam[]>) {
      const newTeams = findNewTeams(action.payload, state.teams);
      if (state.teams.length + newTeams.length <= MAX_FOLLOWED_TEAM_COUNT)
        state.teams.push(...newTeams);
    },
    teamsUnfollowed(state, action: PayloadAction<number[]>) {
      state.teams = state.teams.filter(({ teamId }) => !action.payload.includes(teamId));
    },
    guestTeamMarked(state, action: PayloadAction<number | null>) {
      state.guestTeamId = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state) => {
      state.teams = state.teams.filter(({ source }) => source !== 'login');
    });
  },
});

export const { guestTeamMarked, teamsFollowed, teamsUnfollowed } = followedTeamsSlice.actions;

export const selectFollowedTeams = (state: RootState): FollowedTeam[] => state.followedTeams.teams;

export const selectFollowedTeamIds = createSelector([selectFollowedTeams], (teams) =>
  teams.map(({ teamId }) => teamId),
);

/** The account's team, else the followed team that a guest marked. */
export function selectOwnTeamId(state: RootState): number | null {
  const account = selectAccount(state);
  if (account) return account.gameTeamId;
  const { guestTeamId } = state.followedTeams;
  return guestTeamId !== null && selectFollowedTeamIds(state).includes(guestTeamId)
    ? guestTeamId
    : null;
}
