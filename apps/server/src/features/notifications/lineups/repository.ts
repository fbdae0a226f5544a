import type { AlertTeam, GoalEvent } from '@parciometro/domain';
import type { Queryable } from '../../../shared/database';

interface UnloadedTeamsQuery {
  season: number;
  round: number;
  limit: number;
  excludedTeamIds?: readonly number[];
}

/** Followed teams whose lineup is missing, then those whose lineup expired; most followed first. */
export async function listUnloadedTeamIds(
  database: Queryable,
  { season, round, limit, excludedTeamIds = [] }: UnloadedTeamsQuery,
): Promise<number[]> {
  const { rows } = await database.query<{ teamId: number }>(
    `SELECT followed_teams.team_id AS "teamId"
     FROM followed_teams
     LEFT JOIN team_rounds
       ON season = $1 AND round = $2 AND NOT is_final AND team_rounds.team_id = followed_teams.team_id
     WHERE device_count > 0 AND followed_teams.team_id <> ALL ($3)
       AND (team_rounds.team_id IS NULL OR expires_at <= $4)
     ORDER BY team_rounds.team_id IS NOT NULL, device_count DESC, followed_teams.team_id
     LIMIT $5`,
    [season, round, excludedTeamIds, new Date(), limit],
  );
  return rows.map(({ teamId }) => teamId);
}

/** The stored teams that have the scorer as a starter, by team id. Each `lineup` holds only him. */
export async function readScorerTeams(
  database: Queryable,
  { season, round, playerId }: GoalEvent,
): Promise<Map<number, AlertTeam>> {
  const lineup = [playerId];
  const { rows } = await database.query<Omit<AlertTeam, 'lineup'>>(
    `SELECT team_id AS "teamId", team_name AS name, captain_id AS "captainId"
     FROM team_rounds WHERE season = $1 AND round = $2 AND NOT is_final AND starter_ids @> $3`,
    [season, round, lineup],
  );
  return new Map(
    rows.map(({ teamId, name, captainId }) => [teamId, { teamId, name, captainId, lineup }]),
  );
}
