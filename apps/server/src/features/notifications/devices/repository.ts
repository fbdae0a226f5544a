import type { DeviceRequest } from '@parciometro/contract';
import type { Queryable } from '../../../shared/database';

// Each function that writes `devices` also writes `followed_teams`, so it must run in a transaction.

export type Device = DeviceRequest;
type DeviceTeams = Pick<Device, 'teamIds'>;

async function updateDeviceCounts(
  client: Queryable,
  removedDevices: readonly DeviceTeams[],
  addedTeamIds: readonly number[] = [],
): Promise<void> {
  // Locking rows in id order keeps concurrent registrations from deadlocking.
  await client.query(
    `INSERT INTO followed_teams (team_id, device_count)
     SELECT team_id, sum(change)
     FROM (SELECT unnest($1::integer[]), -1 UNION ALL SELECT unnest($2::integer[]), 1)
       AS changes (team_id, change)
     GROUP BY team_id HAVING sum(change) <> 0 ORDER BY team_id
     ON CONFLICT (team_id) DO UPDATE
     SET device_count = followed_teams.device_count + excluded.device_count`,
    [removedDevices.flatMap(({ teamIds }) => teamIds), addedTeamIds],
  );
}

/** Replaces the installation's registration, and any other that has the same token. */
export async function saveDevice(
  client: Queryable,
  installationId: string,
  { pushToken, platform, locale, teamIds }: Device,
): Promise<void> {
  const uniqueTeamIds = [...new Set(teamIds)];
  const removedDevices: DeviceTeams[] = [];
  let isInserted = false;
  // The insert conflicts when a concurrent registration commits first, which is then replaced too.
  while (!isInserted) {
    const { rows } = await client.query<DeviceTeams>(
      `DELETE FROM devices WHERE installation_id = $1 OR push_token = $2
       RETURNING team_ids AS "teamIds"`,
      [installationId, pushToken],
    );
    removedDevices.push(...rows);
    const { rowCount } = await client.query(
      `INSERT INTO devices (installation_id, push_token, platform, locale, team_ids)
       VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
      [installationId, pushToken, platform, locale, uniqueTeamIds],
    );
    isInserted = rowCount === 1;
  }
  await updateDeviceCounts(client, removedDevices, uniqueTeamIds);
}

export async function deleteDevice(client: Queryable, installationId: string): Promise<void> {
  const { rows } = await client.query<DeviceTeams>(
    'DELETE FROM devices WHERE installation_id = $1 RETURNING team_ids AS "teamIds"',
    [installationId],
  );
  await updateDeviceCounts(client, rows);
}

export async function deleteDevicesByToken(
  client: Queryable,
  pushTokens: readonly string[],
): Promise<void> {
  const { rows } = await client.query<DeviceTeams>(
    'DELETE FROM devices WHERE push_token = ANY ($1) RETURNING team_ids AS "teamIds"',
    [pushTokens],
  );
  await updateDeviceCounts(client, rows);
}

/** Returns the number of deleted devices, which is at most `limit`. */
export async function deleteDevicesRegisteredBefore(
  client: Queryable,
  cutoff: Date,
  limit: number,
): Promise<number> {
  const { rows } = await client.query<DeviceTeams>(
    `DELETE FROM devices
     WHERE installation_id = ANY (ARRAY(
       SELECT installation_id FROM devices WHERE registered_at < $1 LIMIT $2 FOR UPDATE SKIP LOCKED))
     RETURNING team_ids AS "teamIds"`,
    [cutoff, limit],
  );
  await updateDeviceCounts(client, rows);
  return rows.length;
}

export async function deleteUnfollowedTeams(database: Queryable): Promise<void> {
  await database.query(
    `DELETE FROM followed_teams
     WHERE team_id IN (SELECT team_id FROM followed_teams WHERE device_count = 0 FOR UPDATE SKIP LOCKED)`,
  );
}

export async function readDevices(
  database: Queryable,
  pushTokens: readonly string[],
): Promise<Device[]> {
  // pg parses JSON natively, and an array literal character by character.
  const { rows } = await database.query<Device>(
    `SELECT push_token AS "pushToken", platform, locale, to_json(team_ids) AS "teamIds"
     FROM devices WHERE push_token = ANY ($1)`,
    [pushTokens],
  );
  return rows;
}
