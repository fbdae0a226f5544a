import { rankTeams, type Team } from '@parciometro/domain';
import { useMemo } from 'react';

import {
  selectFollowedTeams,
  selectGroups,
  selectSettings,
  type TeamResult,
  useAppSelector,
  useTeamRounds,
} from '@/state';

/** Which total the rows show and are ranked by. */
export type PointsKind = 'live' | 'projected' | 'final';

/** `team` keeps its identity and the other fields are primitives, so rows compare shallowly. */
export interface PartialsRowData {
  teamId: number;
  team: Team;
  position: number | null;
  status: TeamResult['status'];
  points: number | null;
  projectedPoints: number | null;
  playedCount: number;
  valueChange: number | null;
}

interface PartialsRows {
  rows: PartialsRowData[];
  round: number | null;
  pointsKind: PointsKind;
  retry: () => void;
}

function buildRow(
  followedTeam: Team,
  result: TeamResult | undefined,
): Omit<PartialsRowData, 'position'> {
  const teamRound = result?.teamRound;
  return {
    teamId: followedTeam.teamId,
    // An owner can change the name and shield after the team was followed.
    team: teamRound?.team ?? followedTeam,
    status: result?.status ?? 'loading',
    points: result?.rankingPoints ?? null,
    projectedPoints: teamRound?.projectedPoints ?? null,
    playedCount: teamRound?.playedCount ?? 0,
    valueChange: teamRound?.valueChange ?? null,
  };
}

/** The followed teams of group `groupId`, or all of them, in ranking order. */
export function usePartialsRows(groupId: string | null): PartialsRows {
  const followedTeams = useAppSelector(selectFollowedTeams);
  const group = useAppSelector(selectGroups).find(({ id }) => id === groupId);
  const { ranksWithBench } = useAppSelector(selectSettings);
  const teams = useMemo(
    () => followedTeams.filter(({ teamId }) => group?.teamIds.includes(teamId) ?? true),
    [followedTeams, group],
  );
  const { results, round, isFinal, retry } = useTeamRounds(teams.map(({ teamId }) => teamId));
  const rows = useMemo(
    () => rankTeams(teams.map((team, index) => buildRow(team, results[index]))),
    [teams, results],
  );
  const partialKind = ranksWithBench ? 'projected' : 'live';
  return { rows, round, pointsKind: isFinal ? 'final' : partialKind, retry };
}
