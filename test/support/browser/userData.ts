import type { FollowedTeam } from '@parciometro/domain';
import { mapValues } from 'es-toolkit';
import { gameTeamSchema } from '../../../apps/server/src/game/mappers/teams';
import type { Stack } from './startStack';

export interface UserDataOptions {
  followedTeamIds?: number[];
  /** The followed team that a guest marked as their own. */
  guestTeamId?: number;
  /** The whole persisted state of other slices, by slice name: `{ groups: { groups: [] } }`. */
  userData?: Record<string, object>;
}

function buildFollowedTeam(stack: Stack, teamId: number): FollowedTeam {
  const team = gameTeamSchema.parse(stack.simulator.getTeamSummary(teamId));
  return { ...team, addedAt: new Date().toISOString(), source: 'search' };
}

/** Returns the localStorage entries of the user's data, in the format of redux-persist. */
export function buildStorageEntries(stack: Stack, options: UserDataOptions) {
  const { followedTeamIds = [], guestTeamId = null, userData } = options;
  const teams = followedTeamIds.map((teamId) => buildFollowedTeam(stack, teamId));
  return Object.entries({ followedTeams: { teams, guestTeamId }, ...userData }).map(
    ([sliceName, state]) => {
      const fields = { ...state, _persist: { version: 1, rehydrated: true } };
      return {
        name: `userData:${sliceName}`,
        value: JSON.stringify(mapValues(fields, (field) => JSON.stringify(field))),
      };
    },
  );
}
