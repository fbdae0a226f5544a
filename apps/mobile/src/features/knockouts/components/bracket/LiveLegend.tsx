import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/shared/components';

export function LiveLegend({ hasProbability }: { hasProbability: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap items-center justify-center gap-x-4">
      {hasProbability && (
        <Text variant="caption" color="textTertiary">{`% ${t('compare.winProbability')}`}</Text>
      )}
      <View className="flex-row items-center gap-1">
        <Icon name="swap-vertical" size={12} color="info" />
        <Text variant="caption" color="info">
          {t('common.withBench')}
        </Text>
      </View>
    </View>
  );
}
