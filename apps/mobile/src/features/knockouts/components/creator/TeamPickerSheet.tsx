import { findNewTeams, type Team } from '@parciometro/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeamSearchFeedback, useTeamCandidates, useTeamSearch } from '@/features/teams';
import {
  BottomSheet,
  Button,
  CardList,
  ChipRow,
  FilterChip,
  SearchField,
  TeamOptionRow,
} from '@/shared/components';
import { selectFollowedTeams, selectGroups, useAppSelector } from '@/state';

interface TeamPickerSheetProps {
  teams: readonly Team[];
  subtitle: string;
  onChange: (teams: Team[]) => void;
  onClose: () => void;
}

export function TeamPickerSheet({
  teams,
  subtitle,
  onChange,
  onClose,
}: TeamPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const followedTeams = useAppSelector(selectFollowedTeams);
  const groups = useAppSelector(selectGroups);
  const [query, setQuery] = useState('');
  const search = useTeamSearch(query);
  const isSearching = query.trim() !== '';
  const candidates = useTeamCandidates(query, isSearching ? search.teams : teams);
  const selectedIds = new Set(teams.map(({ teamId }) => teamId));
  const searchFeedback = <TeamSearchFeedback search={search} query={query} />;

  /** Selects all of `members`, or deselects them if they are all selected. */
  function toggleTeams(members: readonly Team[]): void {
    const newTeams = findNewTeams(members, teams);
    onChange(newTeams.length > 0 ? [...teams, ...newTeams] : findNewTeams(teams, members));
  }

  function renderChip(key: string, label: string, members: readonly Team[]): ReactElement | null {
    if (members.length === 0) return null;
    const isSelected = members.every(({ teamId }) => selectedIds.has(teamId));
    return (
      <FilterChip
        key={key}
        label={label}
        count={members.length}
        icon={isSelected ? 'checkmark' : 'add'}
        isSelected={isSelected}
        onPress={() => toggleTeams(members)}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('knockouts.creator.pickTeams')}
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button label={t('knockouts.picker.done')} onPress={onClose} />}
    >
      <View className="gap-3 px-4 pb-3">
        <SearchField
          placeholder={t('knockouts.picker.search')}
          value={query}
          onChangeText={setQuery}
        />
        {!isSearching && followedTeams.length > 0 && (
          <ChipRow>
            {renderChip('all', t('knockouts.picker.selectAll'), followedTeams)}
            {groups.map(({ id, name, teamIds }) =>
              renderChip(
                id,
                name,
                followedTeams.filter(({ teamId }) => teamIds.includes(teamId)),
              ),
            )}
          </ChipRow>
        )}
      </View>
      <CardList
        data={candidates}
        getKey={({ teamId }) => String(teamId)}
        empty={searchFeedback}
        footer={
          candidates.length > 0 && ['loading', 'error'].includes(search.status) && searchFeedback
        }
        renderRow={(team) => (
          <TeamOptionRow
            team={team}
            indicator="checkbox"
            isChecked={selectedIds.has(team.teamId)}
            onPress={() => toggleTeams([team])}
          />
        )}
      />
    </BottomSheet>
  );
}
