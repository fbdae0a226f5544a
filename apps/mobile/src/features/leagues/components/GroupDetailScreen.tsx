import { GROUP_FILTERS, type Group } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupEditorSheet, OwnTeamSheet } from '@/features/groups';
import {
  ActionSheet,
  Button,
  EmptyState,
  IconButton,
  Screen,
  type SheetAction,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { selectAccount, selectFollowedTeams, selectGroups, useAppSelector } from '@/state';
import { useGroupStandings } from '../hooks/useGroupStandings';
import { useStandingsView } from '../hooks/useStandingsView';
import { StandingsLayout } from './StandingsLayout';

function GroupDetail({
  group,
  editAction,
}: {
  group: Group;
  editAction: SheetAction;
}): ReactElement {
  const { t } = useTranslation();
  const isGuest = useAppSelector(selectAccount) === null;
  const followedTeams = useAppSelector(selectFollowedTeams);
  const teams = useMemo(
    () => followedTeams.filter(({ teamId }) => group.teamIds.includes(teamId)),
    [followedTeams, group],
  );
  const view = useStandingsView('round');
  const data = useGroupStandings(teams, view.scope);
  const [openSheet, setOpenSheet] = useState<'menu' | 'ownTeam' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const markAction: SheetAction = {
    label: t('groups.ownTeam.action'),
    icon: 'person-outline',
    onPress: () => setOpenSheet('ownTeam'),
  };

  return (
    <>
      <StandingsLayout
        name={group.name}
        teamCount={teams.length}
        filters={GROUP_FILTERS}
        view={view}
        data={data}
        headerAction={
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel={t('common.actions.more')}
            onPress={() => setOpenSheet('menu')}
          />
        }
        ownTeamAction={<Button {...(isGuest ? markAction : editAction)} />}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={group.name}
        actions={isGuest ? [markAction, editAction] : [editAction]}
        onClose={closeSheet}
      />
      {openSheet === 'ownTeam' && <OwnTeamSheet teams={teams} onClose={closeSheet} />}
    </>
  );
}

export function GroupDetailScreen({ route }: ScreenProps<'GroupDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const group = useAppSelector(selectGroups).find(({ id }) => id === route.params.groupId);
  const [isEditing, setIsEditing] = useState(false);
  // The group has just been deleted, and the screen is closing.
  if (!group) return <Screen />;

  const editAction: SheetAction = {
    label: t('groups.edit'),
    icon: 'create-outline',
    onPress: () => setIsEditing(true),
  };
  return (
    <>
      {group.teamIds.length > 0 ? (
        <GroupDetail group={group} editAction={editAction} />
      ) : (
        <Screen title={group.name}>
          <EmptyState
            icon="people-outline"
            title={t('groups.empty.title')}
            message={t('groups.empty.message')}
          >
            <Button {...editAction} />
          </EmptyState>
        </Screen>
      )}
      {isEditing && (
        <GroupEditorSheet
          group={group}
          onClose={() => setIsEditing(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </>
  );
}
