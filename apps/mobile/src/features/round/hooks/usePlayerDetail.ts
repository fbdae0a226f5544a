import {
  hasPoints,
  isPlayerMatchOver,
  type LivePlayerScore,
  type Match,
  type Player,
} from '@parciometro/domain';
import {
  selectFollowedTeamIds,
  useAppSelector,
  useGetPlayersQuery,
  useQueryState,
  useTeamRounds,
  type DataState,
} from '@/state';
import { listFieldingTeams, type FieldingTeam } from '../services/playerOwnership';

interface PlayerDetailParams {
  playerId: number;
  round?: number;
  /** The team that the player was opened from, followed or not. */
  teamId?: number;
}

export interface PlayerDetail {
  round: number | null;
  player: Player | undefined;
  /** Of the request for a player who is in no loaded lineup. */
  playerState: DataState;
  match: Match | undefined;
  score: LivePlayerScore | null;
  /** Why `score` is null. */
  absence: 'notPlayedYet' | 'didNotPlay' | 'unknown';
  fieldingTeams: FieldingTeam[];
  areTeamsLoading: boolean;
  haveTeamsFailed: boolean;
  retry: () => void;
}

export function usePlayerDetail({
  playerId,
  round: requestedRound,
  teamId,
}: PlayerDetailParams): PlayerDetail {
  const followedIds = useAppSelector(selectFollowedTeamIds);
  const teamIds = teamId === undefined ? followedIds : [...new Set([...followedIds, teamId])];
  const { round, isFinal, context, results, retry } = useTeamRounds(teamIds, {
    round: requestedRound,
  });
  const lineupPlayer = context.playersById.get(playerId);
  const playersQuery = useGetPlayersQuery(undefined, { skip: lineupPlayer !== undefined });
  const player =
    lineupPlayer ?? playersQuery.data?.players.find((entry) => entry.playerId === playerId);

  const score = context.scoresByPlayerId.get(playerId);
  const teams = listFieldingTeams(
    results.flatMap(({ teamRound }) => teamRound ?? []),
    playerId,
  );

  function getAbsence(): PlayerDetail['absence'] {
    // A final round's scores come with its lineups, so they are known only for the players in them.
    if (isFinal) return teams.length > 0 ? 'didNotPlay' : 'unknown';
    return player && isPlayerMatchOver(player, context) ? 'didNotPlay' : 'notPlayedYet';
  }

  return {
    round,
    player,
    playerState: useQueryState(playersQuery),
    match: player && context.matchesByClubId.get(player.clubId),
    score: hasPoints(score) ? score : null,
    absence: getAbsence(),
    fieldingTeams: teams.filter(({ team }) => followedIds.includes(team.teamId)),
    areTeamsLoading: results.some(({ status }) => status === 'loading'),
    haveTeamsFailed: results.some(({ status }) => status === 'failed'),
    retry: () => {
      retry();
      if (playersQuery.isError) void playersQuery.refetch();
    },
  };
}
