import { MAX_NAME_LENGTH, type League, type Team } from '@parciometro/domain';
import { v4 as generateUuid } from 'uuid';
import { followTeams, groupSaved, selectGroups, type AppThunk, type FollowResult } from '@/state';

/** The league's name, cut to the length of a group name without splitting a character. */
function buildGroupName({ name, leagueId }: League): string {
  const fullName = name.normalize().trim() || leagueId;
  return [...fullName].slice(0, MAX_NAME_LENGTH).join('').trim();
}

/** Follows `teams` and puts them in the league's group. Past the limit it changes nothing. */
export function followLeague(league: League, teams: readonly Team[]): AppThunk<FollowResult> {
  return (dispatch, getState) => {
    const result = dispatch(followTeams(teams, 'league'));
    if (!result.isWithinLimit) return result;

    const { leagueId } = league;
    const group = selectGroups(getState()).find((candidate) => candidate.leagueId === leagueId) ?? {
      id: generateUuid(),
      name: buildGroupName(league),
      teamIds: [],
      leagueId,
    };
    const teamIds = new Set([...group.teamIds, ...teams.map(({ teamId }) => teamId)]);
    dispatch(groupSaved({ ...group, teamIds: [...teamIds] }));
    return result;
  };
}
