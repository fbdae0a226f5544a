import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilterChip } from '@/shared/components';
import { getStageNameKey, type Bracket } from '../../services/bracket';

interface StageChipsProps {
  bracket: Bracket;
  selectedStage: number;
  onSelect: (stage: number) => void;
}

/** The chips wrap, since the selection also follows a swipe and must never be out of view. */
export function StageChips({ bracket, selectedStage, onSelect }: StageChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3.5">
      {bracket.matchesByStage.map((_, stage) => (
        <FilterChip
          key={stage}
          label={t(getStageNameKey(bracket, stage))}
          isSelected={stage === selectedStage}
          onPress={() => onSelect(stage)}
        />
      ))}
    </View>
  );
}
