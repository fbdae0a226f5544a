import type { TeamRoundsState } from './teamRoundsSlice';

/** A final team round takes about 3 kB as stored, and its players up to 200 kB in all. */
const MAX_PERSISTED_TEAM_COUNT = 230;

/** What is persisted: the latest round only, followed teams first. */
export function trimTeamRounds(state: TeamRoundsState, followedTeamIds: number[]): TeamRoundsState {
  const latestRound = Math.max(...Object.keys(state).map(Number));
  const cachedRound = state[latestRound];
  if (!cachedRound) return {};

  const followedIds = new Set(followedTeamIds);
  const allTeamRounds = Object.values(cachedRound.teamRoundsByTeamId);
  const teamRounds = [
    ...allTeamRounds.filter(({ teamId }) => followedIds.has(teamId)),
    ...allTeamRounds.filter(({ teamId }) => !followedIds.has(teamId)),
  ].slice(0, MAX_PERSISTED_TEAM_COUNT);
  const playerIds = new Set(teamRounds.flatMap(({ lineup, reserves }) => [...lineup, ...reserves]));
  const players = Object.values(cachedRound.playersById).filter(({ playerId }) =>
    playerIds.has(playerId),
  );

  return {
    [latestRound]: {
      ...cachedRound,
      teamRoundsByTeamId: Object.fromEntries(
        teamRounds.map((teamRound) => [teamRound.teamId, teamRound]),
      ),
      playersById: Object.fromEntries(players.map((player) => [player.playerId, player])),
    },
  };
}
