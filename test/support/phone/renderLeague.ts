import {
  buildLeague,
  buildScore,
  buildSession,
  buildStandingRow,
  buildTeam,
  buildTeamRound,
} from '@parciometro/builders';
import type { League, LivePlayerScore, StandingRow } from '@parciometro/domain';
import { createFakeServer } from '../../fake-server/createFakeServer';
import { serveStandings } from '../../fake-server/routes/leagues';
import { renderApp, type RenderedApp } from './renderApp';

type LeagueOptions = Parameters<typeof renderApp>[0] & {
  teamCount?: number;
  userTeamId?: number;
  league?: Partial<League>;
  serverData?: Parameters<typeof createFakeServer>[0];
  listRows?: Parameters<typeof serveStandings>[1];
};

/** Team 1 leads with 1,000 points, and each next team has 1 point less. */
export function buildLeagueRows(teamCount: number): StandingRow[] {
  return Array.from({ length: teamCount }, (_, index) =>
    buildStandingRow({ teamId: index + 1, position: index + 1, points: 1000 - index }),
  );
}

/** The scores of players 1, 2 and so on. */
export function buildScores(...pointsList: number[]): LivePlayerScore[] {
  return pointsList.map((points, index) => buildScore({ playerId: index + 1, points }));
}

/** Signs in to an account with "League 1", in which the only starter of team N is player N. */
export async function renderAppWithLeague({
  teamCount = 2,
  userTeamId = 1,
  league,
  serverData,
  listRows,
  ...options
}: LeagueOptions = {}): Promise<RenderedApp> {
  const rows = buildLeagueRows(teamCount);
  const server = createFakeServer({
    leagues: [buildLeague({ teamCount, ...league })],
    teamRounds: rows.map(({ teamId }) => buildTeamRound({ teamId, lineup: [teamId] })),
    ...serverData,
  });
  serveStandings(server, listRows ?? (() => rows), userTeamId);
  return renderApp({
    server,
    session: buildSession({ team: buildTeam({ teamId: userTeamId }) }),
    ...options,
  });
}

export async function renderLeagueDetail(options: LeagueOptions = {}): Promise<RenderedApp> {
  const app = await renderAppWithLeague(options);
  await app.navigate('LeagueDetail', { leagueId: 'league-1' });
  return app;
}
