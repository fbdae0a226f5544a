import { findNewTeams, normalizeText, type Team } from '@parciometro/domain';

import { selectFollowedTeams, useAppSelector } from '@/state';

import { useTeamsByName } from './useTeamsByName';

/** The followed teams whose name or owner matches `query`, then the rest of `otherTeams`. */
export function useTeamCandidates(query: string, otherTeams: readonly Team[]): Team[] {
  const searchText = normalizeText(query);
  const matchingTeams = useTeamsByName(useAppSelector(selectFollowedTeams)).filter(
    ({ name, ownerNickname }) => normalizeText(`${name} ${ownerNickname}`).includes(searchText),
  );
  return [...matchingTeams, ...findNewTeams(otherTeams, matchingTeams)];
}
