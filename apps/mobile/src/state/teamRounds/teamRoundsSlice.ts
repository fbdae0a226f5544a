import {
  getScoredRound,
  isFinalRound,
  playerSchema,
  seasonSchema,
  teamRoundSchema,
  type MarketStatus,
  type Player,
  type TeamRound,
} from '@parciometro/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { liveDataReceived } from '../live/liveSlice';
import type { RootState } from '../store';

const cachedRoundSchema = z.object({
  season: seasonSchema,
  /** Whether the round was final when its teams were requested. */
  isFinal: z.boolean(),
  teamRoundsByTeamId: z.record(z.string(), teamRoundSchema),
  /** Kept per round, since a player's club and price change during a season. */
  playersById: z.record(z.string(), playerSchema),
});
export type CachedRound = z.infer<typeof cachedRoundSchema>;

/** Keyed by round number. */
export const teamRoundsStateSchema = z.record(z.string(), cachedRoundSchema);
export type TeamRoundsState = z.infer<typeof teamRoundsStateSchema>;

export interface RoundIdentity extends Pick<CachedRound, 'season' | 'isFinal'> {
  round: number;
}

/** False for another season, and for lineups as saved once the official results replace them. */
export function isRoundCurrent(
  { season, round, isFinal }: RoundIdentity,
  market: MarketStatus,
): boolean {
  return (
    season === market.season &&
    round <= (getScoredRound(market) ?? 0) &&
    isFinal === isFinalRound(market, round)
  );
}

const initialState: TeamRoundsState = {};

export const teamRoundsSlice = createSlice({
  name: 'teamRounds',
  initialState,
  reducers: {
    teamRoundsReceived(
      state,
      action: PayloadAction<RoundIdentity & { teamRounds: TeamRound[]; players: Player[] }>,
    ) {
      const { season, round, isFinal, teamRounds, players } = action.payload;
      const cachedRound = (state[round] ??= {
        season,
        isFinal,
        teamRoundsByTeamId: {},
        playersById: {},
      });
      for (const teamRound of teamRounds)
        cachedRound.teamRoundsByTeamId[teamRound.teamId] = teamRound;
      for (const player of players) cachedRound.playersById[player.playerId] = player;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(liveDataReceived, (state, { payload: { market } }) => {
      if (market === null) return;
      for (const [round, { season, isFinal }] of Object.entries(state)) {
        if (!isRoundCurrent({ season, round: Number(round), isFinal }, market)) delete state[round];
      }
    });
  },
});

export const { teamRoundsReceived } = teamRoundsSlice.actions;

export function selectCachedRound(state: RootState, round: number | null): CachedRound | undefined {
  return round === null ? undefined : state.teamRounds.cache[round];
}
