import type { League } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useLeagueStandings } from '../../hooks/useLeagueStandings';
import type { StandingsScope } from '../../services/standingsSelection';
import { countRows, type StandingsTable } from '../../services/standingsTable';
import { LeagueCard } from './LeagueCard';

/** `league` with the figures of its live table; null until every team's lineup is known. */
function applyLiveTable(league: League, table: StandingsTable | null): League | null {
  if (!table?.isLive || table.userRow === null) return null;
  if (countRows(table, 'ready') + countRows(table, 'noLineup') < table.teamCount) return null;
  const { userRow } = table;
  const rival = table.rows.find(({ teamId }) => teamId !== userRow.teamId);
  return {
    ...league,
    userPosition: userRow.position,
    userPreviousPosition: userRow.previousPosition,
    userPoints: userRow.points,
    topRival: rival && rival.points !== null ? { team: rival.team, points: rival.points } : null,
  };
}

export function LiveLeagueCard({
  league,
  scope,
}: {
  league: League;
  scope: StandingsScope;
}): ReactElement {
  const liveLeague = applyLiveTable(league, useLeagueStandings(league, scope).table);
  return <LeagueCard league={liveLeague ?? league} omitsLiveRound={liveLeague === null} />;
}
