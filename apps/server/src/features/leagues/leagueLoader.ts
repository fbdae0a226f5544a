import { MAX_FOLLOWED_TEAM_COUNT } from '@parciometro/domain';
import { differenceBy, range, uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { AccountClient, LeaguePageQuery } from '../../game/account/accountClient';
import type { LeagueMember, LeaguePage } from '../../game/account/leagueMappers';
import { hasErrorCode } from '../../shared/apiError';
import type { AccountSession } from '../auth/sessionMiddleware';
import type { LiveRound } from '../scores/liveRound';

const CACHE_TTL_MS = 60_000;
const MAX_CACHED_PAGE_COUNT = 2_000;

/** One page of our standings: a whole league of up to 200 teams, or one game page of a larger one. */
export interface LeagueTable extends Omit<LeaguePage, 'rowCount'> {
  isWholeLeague: boolean;
  nextPage: number | null;
}

export interface LeagueLoader {
  /** The game's first page, in championship order. */
  loadFirstPage: (session: AccountSession, leagueId: string) => Promise<LeaguePage>;
  loadTable: (session: AccountSession, query: LeaguePageQuery) => Promise<LeagueTable>;
}

type TableRows = Pick<LeagueTable, 'members' | 'nextPage'>;
type LoadRows = (
  session: AccountSession,
  query: LeaguePageQuery,
  firstPage: LeaguePage,
) => Promise<TableRows>;

export function getMemberTeamId({ team }: LeagueMember): number {
  return team.teamId;
}

/** The game's page size is undocumented, so the first page gives it. */
function countGamePages({ teamCount, rowCount }: LeaguePage): number {
  return rowCount === 0 ? 1 : Math.ceil(teamCount / rowCount);
}

export function createLeagueLoader(
  accountClient: Pick<AccountClient, 'fetchLeaguePage'>,
  liveRound: Pick<LiveRound, 'getState'>,
): LeagueLoader {
  const cache = new LRUCache<string, LeaguePage, [AccountSession, LeaguePageQuery]>({
    max: MAX_CACHED_PAGE_COUNT,
    ttl: CACHE_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, stalePage, { context: [session, query] }) =>
      session
        .callGame((caller) => accountClient.fetchLeaguePage(query, caller), 'interactive')
        .catch((error: unknown) => {
          // The key names the last final round, so a stale page still has the right totals.
          if (stalePage && hasErrorCode(error, 'game_unavailable')) return stalePage;
          throw error;
        }),
  });

  function loadPage(session: AccountSession, query: LeaguePageQuery): Promise<LeaguePage> {
    const { season, lastFinalRound } = liveRound.getState()?.market ?? {};
    // The game decides who may read a league, so an account reads only the pages that it fetched.
    const { gameTeamId } = session;
    const key = [gameTeamId, season, lastFinalRound, query.leagueId, query.orderBy, query.page];
    return cache.forceFetch(key.join('/'), { context: [session, query] });
  }

  const loadFirstPage: LeagueLoader['loadFirstPage'] = (session, leagueId) =>
    loadPage(session, { leagueId, orderBy: 'championship', page: 1 });

  // A row holds the standings of every filter, so the pages of one order serve all five.
  const loadAllRows: LoadRows = async (session, { leagueId, page: tablePage }, firstPage) => {
    if (tablePage > 1) return { members: [], nextPage: null };
    const laterPages = await Promise.all(
      range(2, countGamePages(firstPage) + 1).map((page) =>
        loadPage(session, { leagueId, orderBy: 'championship', page }),
      ),
    );
    const members = [firstPage, ...laterPages].flatMap((page) => page.members);
    return { members: uniqBy(members, getMemberTeamId), nextPage: null };
  };

  const loadPageRows: LoadRows = async (session, query, firstPage) => {
    const { page } = query;
    const pageCount = countGamePages(firstPage);
    if (page > pageCount) return { members: [], nextPage: null };
    const [currentPage, previousPage] = await Promise.all([
      loadPage(session, query),
      page > 1 ? loadPage(session, { ...query, page: page - 1 }) : null,
    ]);
    // A page with no new team ends the league, whatever total the game states.
    const members = differenceBy(currentPage.members, previousPage?.members ?? [], getMemberTeamId);
    return { members, nextPage: members.length > 0 && page < pageCount ? page + 1 : null };
  };

  const loadTable: LeagueLoader['loadTable'] = async (session, query) => {
    const firstPage = await loadFirstPage(session, query.leagueId);
    const isWholeLeague = firstPage.teamCount <= MAX_FOLLOWED_TEAM_COUNT;
    const loadRows = isWholeLeague ? loadAllRows : loadPageRows;
    const rows = await loadRows(session, query, firstPage);
    const userMember = rows.members.find(({ team }) => team.teamId === session.gameTeamId);
    return { ...firstPage, ...rows, isWholeLeague, userMember: userMember ?? firstPage.userMember };
  };

  return { loadFirstPage, loadTable };
}
