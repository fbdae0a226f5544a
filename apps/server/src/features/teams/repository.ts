import type { TeamRecord, TeamRoundKey } from '../../game/mappers/teamRound';
import type { Queryable } from '../../shared/database';

export async function readTeamRecords(
  database: Queryable,
  keys: readonly TeamRoundKey[],
): Promise<TeamRecord[]> {
  const { rows } = await database.query<{ record: TeamRecord }>(
    `SELECT record
     FROM unnest($1::smallint[], $2::smallint[], $3::boolean[], $4::integer[])
       AS keys (season, round, is_final, team_id)
     JOIN team_rounds USING (season, round, is_final, team_id)`,
    [
      keys.map(({ season }) => season),
      keys.map(({ round }) => round),
      keys.map(({ isFinal }) => isFinal),
      keys.map(({ teamId }) => teamId),
    ],
  );
  return rows.map(({ record }) => record);
}

/** A slower replica's provisional record never replaces one that cannot change. */
export async function saveTeamRecord(database: Queryable, record: TeamRecord): Promise<void> {
  const { season, round, isFinal, teamId, team, lineup, captainId, expiresAt } = record.teamRound;
  await database.query(
    `INSERT INTO team_rounds
       (season, round, is_final, team_id, team_name, starter_ids, captain_id, expires_at, record)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (season, round, is_final, team_id) DO UPDATE
     SET team_name = $5, starter_ids = $6, captain_id = $7, expires_at = $8, record = $9
     WHERE team_rounds.expires_at IS NOT NULL`,
    [season, round, isFinal, teamId, team.name, lineup, captainId, expiresAt, record],
  );
}
