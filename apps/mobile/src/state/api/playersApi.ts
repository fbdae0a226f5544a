import {
  clubsResponseSchema,
  playersResponseSchema,
  type PlayersResponse,
} from '@parciometro/contract';
import type { Club } from '@parciometro/domain';
import { useMemo } from 'react';
import { useActionListener } from '../hooks';
import { liveDataReceived } from '../live/liveSlice';
import { api } from './api';

const playersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getClubs: build.query<Club[], void>({
      query: () => ({ path: '/clubs' }),
      responseSchema: clubsResponseSchema,
    }),
    getPlayers: build.query<PlayersResponse, void>({
      query: () => ({ path: '/players' }),
      responseSchema: playersResponseSchema,
      providesTags: ['Round'],
    }),
  }),
});

export const { useGetPlayersQuery } = playersApi;

export function useClubsById(): ReadonlyMap<number, Club> {
  const { data: clubs, isError, refetch } = playersApi.useGetClubsQuery();
  useActionListener(liveDataReceived, () => {
    if (isError) void refetch();
  });
  return useMemo(() => new Map(clubs?.map((club) => [club.clubId, club])), [clubs]);
}
