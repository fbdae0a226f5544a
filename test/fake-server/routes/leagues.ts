import {
  standingsQuerySchema,
  standingsResponseSchema,
  type StandingsQuery,
} from '@parciometro/contract';
import { MAX_FOLLOWED_TEAM_COUNT, type StandingRow } from '@parciometro/domain';
import type { FakeServer } from '../createFakeServer';

const LARGE_LEAGUE_PAGE_SIZE = 20;

/**
 * Serves the ranked rows of `listRows`, as of the requested or last final round. A row with null
 * points is reported as pending.
 */
export function serveStandings(
  server: FakeServer,
  listRows: (query: StandingsQuery) => StandingRow[],
  userTeamId = 1,
): void {
  server.route('GET /leagues/:id/standings', standingsResponseSchema, (context) => {
    const query = standingsQuerySchema.parse(context.req.query());
    const { filter, page } = query;
    const period = String(query.period ?? server.data.market.lastFinalRound ?? 0);
    const rows = listRows(query).map((row) => ({ ...row, filter, period }));
    const pageSize = rows.length > MAX_FOLLOWED_TEAM_COUNT ? LARGE_LEAGUE_PAGE_SIZE : rows.length;
    return {
      rows: rows.slice((page - 1) * pageSize, page * pageSize),
      userRow: rows.find(({ teamId }) => teamId === userTeamId) ?? null,
      teamCount: rows.length,
      nextPage: page * pageSize < rows.length ? page + 1 : null,
      pendingTeamIds: rows.filter(({ points }) => points === null).map(({ teamId }) => teamId),
    };
  });
}
