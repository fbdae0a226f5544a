import type { Group } from '@parciometro/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { BottomSheet, Button, DiscardSheet, EmptyState } from '@/shared/components';
import { groupSaved, selectFollowedTeams, useAppDispatch, useAppSelector } from '@/state';
import { useGroupForm } from '../hooks/useGroupForm';
import { DeleteGroupSheet } from './DeleteGroupSheet';
import { GroupForm } from './GroupForm';

interface GroupEditorSheetProps {
  /** Null creates a group. */
  group: Group | null;
  onClose: () => void;
  onSaved?: (groupId: string) => void;
  onDeleted: () => void;
}

function NoFollowedTeams({ onClose }: Pick<GroupEditorSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('groups.noFollowedTeams.title')}
      message={t('groups.noFollowedTeams.message')}
    >
      <Button
        icon="search"
        label={t('common.actions.searchTeam')}
        onPress={() => {
          onClose();
          navigation.navigate('TeamSearch');
        }}
      />
    </EmptyState>
  );
}

/** Open for as long as it is mounted. It shows one sheet at a time, as iOS requires. */
export function GroupEditorSheet({
  group,
  onClose,
  onSaved,
  onDeleted,
}: GroupEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasFollowedTeams = useAppSelector(selectFollowedTeams).length > 0;
  const { control, handleSubmit } = useGroupForm(group);
  const { isDirty } = useFormState({ control });
  const [step, setStep] = useState<'edit' | 'discard' | 'delete'>('edit');

  const saveGroup = handleSubmit((values) => {
    const id = group?.id ?? generateUuid();
    dispatch(groupSaved({ ...values, id, leagueId: group?.leagueId ?? null }));
    onClose();
    onSaved?.(id);
  });

  const footer = (
    <View className="flex-row gap-2">
      {group && (
        <Button
          variant="destructive"
          className="flex-1"
          label={t('common.actions.delete')}
          onPress={() => setStep('delete')}
        />
      )}
      {hasFollowedTeams && (
        <Button
          className="flex-1"
          label={t('common.actions.save')}
          onPress={() => void saveGroup()}
        />
      )}
    </View>
  );
  return (
    <>
      <BottomSheet
        isVisible={step === 'edit'}
        isScrollable={!hasFollowedTeams}
        title={t(group ? 'groups.edit' : 'groups.create')}
        footer={footer}
        onClose={isDirty ? () => setStep('discard') : onClose}
      >
        {hasFollowedTeams ? <GroupForm control={control} /> : <NoFollowedTeams onClose={onClose} />}
      </BottomSheet>
      <DiscardSheet
        isVisible={step === 'discard'}
        onConfirm={onClose}
        onClose={() => setStep('edit')}
      />
      {group && step === 'delete' && (
        <DeleteGroupSheet
          group={group}
          onCancel={() => setStep('edit')}
          onDeleted={() => {
            onClose();
            onDeleted();
          }}
        />
      )}
    </>
  );
}
