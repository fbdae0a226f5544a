import type { Team } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, Notice, Screen, SearchField, TeamOptionRow } from '@/shared/components';
import { selectFollowedTeamIds, useAppSelector } from '@/state';

import { useFollowTeam } from '../hooks/useTeamFollowing';
import { useTeamSearch } from '../hooks/useTeamSearch';
import { TeamSearchFeedback } from './TeamSearchFeedback';

export function TeamSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const search = useTeamSearch(query);
  const followedTeamIds = useAppSelector(selectFollowedTeamIds);
  const { followTeam, limitMessage } = useFollowTeam();

  function renderResult(team: Team): ReactElement {
    const isFollowed = followedTeamIds.includes(team.teamId);
    return (
      <TeamOptionRow
        team={team}
        indicator="add"
        isChecked={isFollowed}
        accessibilityLabel={
          isFollowed
            ? t('teams.search.followedResult', { name: team.name, owner: team.ownerNickname })
            : undefined
        }
        onPress={() => {
          if (followTeam(team)) navigation.goBack();
        }}
      />
    );
  }

  return (
    <Screen
      title={t('common.actions.searchTeam')}
      isScrollable={false}
      toolbar={
        <>
          <SearchField
            autoFocus
            placeholder={t('teams.search.placeholder')}
            value={query}
            onChangeText={setQuery}
            isDisabled={search.isOffline}
          />
          {limitMessage !== null && <Notice tone="negative" message={limitMessage} />}
        </>
      }
    >
      <CardList
        data={search.teams}
        getKey={({ teamId }) => String(teamId)}
        renderRow={renderResult}
        empty={<TeamSearchFeedback search={search} query={query} />}
      />
    </Screen>
  );
}
