import {
  idSchema,
  isSameLineup,
  lineupDraftSchema,
  roundSchema,
  seasonSchema,
  type LineupDraft,
} from '@parciometro/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { selectMarket } from '../live/liveSlice';
import { selectAccount } from '../session/accountSlice';
import { signedOut } from '../session/sessionActions';
import type { RootState } from '../store';

const storedDraftSchema = z.object({
  teamId: idSchema,
  season: seasonSchema,
  round: roundSchema,
  draft: lineupDraftSchema,
});
type StoredDraft = z.infer<typeof storedDraftSchema>;

export const lineupDraftStateSchema = z.object({ storedDraft: storedDraftSchema.nullable() });

const initialState: z.infer<typeof lineupDraftStateSchema> = { storedDraft: null };

export const lineupDraftSlice = createSlice({
  name: 'lineupDraft',
  initialState,
  reducers: {
    draftStored(state, action: PayloadAction<StoredDraft>) {
      state.storedDraft = action.payload;
    },
    draftDiscarded: () => initialState,
    savedLineupReceived(state, { payload: savedLineup }: PayloadAction<LineupDraft>) {
      if (state.storedDraft && isSameLineup(state.storedDraft.draft, savedLineup)) {
        state.storedDraft = null;
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { draftDiscarded, draftStored, savedLineupReceived } = lineupDraftSlice.actions;

/** Null for a draft of another account, season or round. */
export function selectUnsavedDraft(state: RootState): LineupDraft | null {
  const { storedDraft } = state.lineupDraft;
  const market = selectMarket(state);
  if (storedDraft === null || market === null) return null;
  const isCurrent =
    storedDraft.teamId === selectAccount(state)?.gameTeamId &&
    storedDraft.season === market.season &&
    storedDraft.round === market.round;
  return isCurrent ? storedDraft.draft : null;
}
