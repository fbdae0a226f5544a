import type { League } from '@parciometro/domain';
import { maxBy } from 'es-toolkit';
import type { AccountClient } from '../../game/account/accountClient';
import type { LeagueMember, LeaguePage, LeagueSummary } from '../../game/account/leagueMappers';
import { RESPONSE_TIMEOUT_MS, waitForGame } from '../../game/responseTimeout';
import { waitAtMost } from '../../shared/jobs';
import type { Logger } from '../../shared/logger';
import type { AccountSession } from '../auth/sessionMiddleware';
import { getMemberTeamId, type LeagueLoader } from './leagueLoader';
import { computePreviousPosition } from './standingRows';

const MAX_MEMBERS_TIMEOUT_MS = 5_000;

type LeagueMembers = Pick<LeaguePage, 'members' | 'userMember'>;

interface ImportDependencies {
  accountClient: AccountClient;
  leagueLoader: LeagueLoader;
  logger: Logger;
}

function findTopRival(members: readonly LeagueMember[], gameTeamId: number): League['topRival'] {
  const rivals = members.flatMap(({ team, standings }) => {
    const { points } = standings.championship;
    return team.teamId === gameTeamId || points === null ? [] : { team, points };
  });
  return maxBy(rivals, ({ points }) => points) ?? null;
}

function buildLeague(
  summary: LeagueSummary,
  { members, userMember }: LeagueMembers,
  gameTeamId: number,
): League {
  const standing = userMember?.standings.championship;
  const userPosition = standing?.position ?? null;
  return {
    ...summary,
    kind: 'pointsGame',
    importedAt: new Date().toISOString(),
    teamIds: members.map(getMemberTeamId),
    teamCount: Math.max(summary.teamCount, members.length),
    userPosition,
    userPreviousPosition: computePreviousPosition(userPosition, standing?.positionChange ?? null),
    userPoints: standing?.points ?? null,
    topRival: findTopRival(members, gameTeamId),
  };
}

/** A league whose table fails or is slow is still listed, with the members read by then. */
export async function importLeagues(
  { accountClient, leagueLoader, logger }: ImportDependencies,
  session: AccountSession,
): Promise<League[]> {
  const deadlineMs = Date.now() + RESPONSE_TIMEOUT_MS;
  const summaries = await waitForGame(session.callGame(accountClient.fetchLeagues, 'interactive'));
  const membersByLeagueId = new Map<string, LeagueMembers>();

  async function collectMembers({ leagueId }: LeagueSummary): Promise<void> {
    try {
      membersByLeagueId.set(leagueId, await leagueLoader.loadFirstPage(session, leagueId));
      const query = { leagueId, orderBy: 'championship', page: 1 } as const;
      membersByLeagueId.set(leagueId, await leagueLoader.loadTable(session, query));
    } catch (err) {
      logger.warn({ err }, 'league imported without its members');
    }
  }

  const timeoutMs = Math.min(deadlineMs - Date.now(), MAX_MEMBERS_TIMEOUT_MS);
  await waitAtMost(Promise.all(summaries.map(collectMembers)), timeoutMs);
  return summaries.map((summary) => {
    const members = membersByLeagueId.get(summary.leagueId) ?? { members: [], userMember: null };
    return buildLeague(summary, members, session.gameTeamId);
  });
}
