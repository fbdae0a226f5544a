import type { Group } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Text } from '@/shared/components';
import {
  groupDeleted,
  selectGroups,
  selectOwnTeamId,
  teamsUnfollowed,
  useAppDispatch,
  useAppSelector,
} from '@/state';

interface DeleteGroupSheetProps {
  group: Group;
  onCancel: () => void;
  onDeleted: () => void;
}

/** The teams of `group` that are in no other group, except the user's own. */
function useExclusiveTeamIds(group: Group): number[] {
  const ownTeamId = useAppSelector(selectOwnTeamId);
  const otherGroups = useAppSelector(selectGroups).filter(({ id }) => id !== group.id);
  const sharedIds = new Set(otherGroups.flatMap(({ teamIds }) => teamIds));
  return group.teamIds.filter((teamId) => teamId !== ownTeamId && !sharedIds.has(teamId));
}

export function DeleteGroupSheet({
  group,
  onCancel,
  onDeleted,
}: DeleteGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const exclusiveIds = useExclusiveTeamIds(group);
  const canUnfollow = exclusiveIds.length > 0;

  function deleteGroup(): void {
    dispatch(groupDeleted(group.id));
    onDeleted();
  }

  function deleteGroupAndUnfollow(): void {
    dispatch(teamsUnfollowed(exclusiveIds));
    deleteGroup();
  }

  return (
    <BottomSheet
      isVisible
      title={t('groups.delete.title', { name: group.name })}
      onClose={onCancel}
      footer={
        <>
          <Button
            variant="destructive"
            label={t('groups.delete.groupOnly')}
            onPress={deleteGroup}
          />
          {canUnfollow && (
            <Button
              variant="destructive"
              label={t('groups.delete.withTeams', {
                teams: t('common.teamCount', { count: exclusiveIds.length }),
              })}
              onPress={deleteGroupAndUnfollow}
            />
          )}
          <Button variant="secondary" label={t('common.actions.cancel')} onPress={onCancel} />
        </>
      }
    >
      <Text color="textSecondary">
        {t(canUnfollow ? 'groups.delete.unfollowMessage' : 'groups.delete.message')}
      </Text>
    </BottomSheet>
  );
}
