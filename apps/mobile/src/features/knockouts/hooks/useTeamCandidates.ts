import { findNewTeams, normalizeText, type Team } from '@parciometro/domain';
import { useTeamsByName } from '@/features/groups';
import { selectFollowedTeams, useAppSelector } from '@/state';

/** The followed teams that match `query`, then `searchResults` or, without a query, `selectedTeams`. */
export function useTeamCandidates(
  query: string,
  selectedTeams: readonly Team[],
  searchResults: readonly Team[],
): Team[] {
  const followedTeams = useTeamsByName(useAppSelector(selectFollowedTeams));
  const searchText = normalizeText(query);
  if (searchText === '') return [...followedTeams, ...findNewTeams(selectedTeams, followedTeams)];
  const matchingTeams = followedTeams.filter(({ name, ownerNickname }) =>
    normalizeText(`${name} ${ownerNickname}`).includes(searchText),
  );
  return [...matchingTeams, ...findNewTeams(searchResults, matchingTeams)];
}
