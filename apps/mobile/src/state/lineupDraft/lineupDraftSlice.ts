import { idSchema, lineupDraftSchema, roundSchema, seasonSchema } from '@parciometro/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { signedOut } from '../session/sessionActions';
import type { RootState } from '../store';

const storedDraftSchema = z.object({
  teamId: idSchema,
  season: seasonSchema,
  round: roundSchema,
  draft: lineupDraftSchema,
});
export type StoredDraft = z.infer<typeof storedDraftSchema>;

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
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { draftDiscarded, draftStored } = lineupDraftSlice.actions;

export const selectStoredDraft = (state: RootState): StoredDraft | null =>
  state.lineupDraft.storedDraft;
