import { buildSnapshot } from '@parciometro/builders';
import {
  clubsResponseSchema,
  leaguesResponseSchema,
  playersResponseSchema,
  teamRoundsQuerySchema,
  teamRoundsResponseSchema,
  teamSearchQuerySchema,
  teamSearchResponseSchema,
} from '@parciometro/contract';
import {
  FORMATIONS,
  liveSnapshotSchema,
  marketStatusSchema,
  normalizeText,
  type LiveSnapshot,
} from '@parciometro/domain';
import type { FakeData } from '../fakeData';
import type { AddRoute } from '../fakeRouter';

export function buildCurrentSnapshot({
  market,
  scores,
  matches,
  snapshotVersion,
  staleSince,
}: FakeData): LiveSnapshot {
  const { season, round, status: marketStatus } = market;
  return buildSnapshot({
    season,
    round,
    marketStatus,
    scores,
    matches,
    snapshotVersion,
    staleSince,
  });
}

export function serveCoreRoutes(route: AddRoute, data: FakeData): void {
  route('GET /market', marketStatusSchema, () => ({
    ...data.market,
    fetchedAt: new Date().toISOString(),
  }));
  route('GET /scores/live', liveSnapshotSchema, () => buildCurrentSnapshot(data));
  route('GET /clubs', clubsResponseSchema, () => data.clubs);
  route('GET /leagues', leaguesResponseSchema, () => data.leagues);
  route('GET /players', playersResponseSchema, () => ({
    players: data.players,
    clubs: data.clubs,
    formations: [...FORMATIONS],
  }));

  route('GET /teams/search', teamSearchResponseSchema, (context) => {
    const query = normalizeText(teamSearchQuerySchema.parse(context.req.query()).q);
    const teamsById = new Map(data.teamRounds.map(({ team }) => [team.teamId, team]));
    return [...teamsById.values()].filter(({ name }) => normalizeText(name).includes(query));
  });

  route('GET /team-rounds', teamRoundsResponseSchema, (context) => {
    const query = teamRoundsQuerySchema.parse(context.req.query());
    const teamRounds = data.teamRounds.filter(
      ({ teamId, round }) => round === query.round && query.teamIds.includes(teamId),
    );
    const failedTeamIds = query.teamIds.filter(
      (id) => !teamRounds.some(({ teamId }) => teamId === id),
    );
    return { teamRounds, players: data.players, pendingTeamIds: [], failedTeamIds };
  });
}
