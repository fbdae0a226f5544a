import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChipRow, FilterChip } from '@/shared/components';
import { selectFollowedTeams, selectGroups, useAppSelector } from '@/state';
import { GroupEditorSheet } from './GroupEditorSheet';

interface GroupChipsProps {
  /** Null, or the id of a deleted group, selects all followed teams. */
  selectedGroupId: string | null;
  onSelect: (groupId: string | null) => void;
}

export function GroupChips({ selectedGroupId, onSelect }: GroupChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useAppSelector(selectGroups);
  const followedCount = useAppSelector((state) => selectFollowedTeams(state).length);
  const selectedGroup = groups.find(({ id }) => id === selectedGroupId) ?? null;
  const [editorMode, setEditorMode] = useState<'create' | 'edit' | null>(null);

  function renderChip(groupId: string | null, label: string, count: number): ReactElement {
    return (
      <FilterChip
        key={groupId}
        label={label}
        count={count}
        accessibilityLabel={`${label}, ${t('common.teamCount', { count })}`}
        isSelected={groupId === (selectedGroup?.id ?? null)}
        onPress={() => onSelect(groupId)}
      />
    );
  }

  return (
    <View className="gap-3">
      <ChipRow>
        {renderChip(null, t('groups.all'), followedCount)}
        {groups.map(({ id, name, teamIds }) => renderChip(id, name, teamIds.length))}
        <FilterChip
          icon="add"
          label={t('groups.chip')}
          accessibilityLabel={t('groups.create')}
          onPress={() => setEditorMode('create')}
        />
      </ChipRow>
      {selectedGroup && (
        <View className="flex-row gap-2">
          <Button
            isCompact
            variant="secondary"
            className="flex-1"
            icon="podium-outline"
            label={t('groups.openTable')}
            onPress={() => navigation.navigate('GroupDetail', { groupId: selectedGroup.id })}
          />
          <Button
            isCompact
            variant="secondary"
            className="flex-1"
            icon="create-outline"
            label={t('groups.edit')}
            onPress={() => setEditorMode('edit')}
          />
        </View>
      )}
      {editorMode && (
        <GroupEditorSheet
          group={editorMode === 'edit' ? selectedGroup : null}
          onClose={() => setEditorMode(null)}
          onSaved={onSelect}
          onDeleted={() => onSelect(null)}
        />
      )}
    </View>
  );
}
