import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/shared/api/apiError';
import type { RootState } from '../store';

export interface TeamRoundsRequest {
  teamIds: readonly number[];
  round: number;
}

export type ErrorsByTeamId = Record<number, ApiError>;

/** Keyed by round number. */
const initialState: Record<number, ErrorsByTeamId> = {};

export const teamRoundErrorsSlice = createSlice({
  name: 'teamRoundErrors',
  initialState,
  reducers: {
    teamRoundsRequested(state, { payload: { teamIds, round } }: PayloadAction<TeamRoundsRequest>) {
      for (const teamId of teamIds) delete state[round]?.[teamId];
    },
    teamRoundsFailed(state, action: PayloadAction<TeamRoundsRequest & { error: ApiError }>) {
      const { teamIds, round, error } = action.payload;
      for (const teamId of teamIds) (state[round] ??= {})[teamId] = error;
    },
  },
});

export const { teamRoundsFailed, teamRoundsRequested } = teamRoundErrorsSlice.actions;

export function selectTeamRoundErrors(
  state: RootState,
  round: number | null,
): ErrorsByTeamId | undefined {
  return round === null ? undefined : state.teamRoundErrors[round];
}
