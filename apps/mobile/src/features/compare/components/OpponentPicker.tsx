import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamSearchFeedback, useTeamCandidates, useTeamSearch } from '@/features/teams';
import { CardList, Screen, SearchField, SectionHeading, TeamOptionRow } from '@/shared/components';
import { selectOwnTeamId, useAppSelector } from '@/state';

interface OpponentPickerProps {
  teamId: number;
  onSelect: (opponentId: number) => void;
}

export function OpponentPicker({ teamId, onSelect }: OpponentPickerProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useTeamSearch(query);
  const ownTeamId = useAppSelector(selectOwnTeamId);
  const isSearching = query.trim() !== '';
  const opponents = useTeamCandidates(query, search.teams)
    .filter((team) => team.teamId !== teamId)
    .sort(
      (first, second) => Number(second.teamId === ownTeamId) - Number(first.teamId === ownTeamId),
    );

  return (
    <Screen
      title={t('compare.title')}
      subtitle={t('compare.pickOpponent')}
      isScrollable={false}
      toolbar={
        <SearchField
          placeholder={t('compare.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <CardList
        data={opponents}
        getKey={(team) => String(team.teamId)}
        header={
          !isSearching &&
          opponents.length > 0 && <SectionHeading title={t('compare.followedTeams')} />
        }
        empty={<TeamSearchFeedback search={search} query={query} />}
        renderRow={(team) => (
          <TeamOptionRow team={team} indicator="chevron" onPress={() => onSelect(team.teamId)} />
        )}
      />
    </Screen>
  );
}
