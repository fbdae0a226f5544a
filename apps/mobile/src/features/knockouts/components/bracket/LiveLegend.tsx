import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, WithBenchCaption } from '@/shared/components';

export function LiveLegend({ hasProbability }: { hasProbability: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row flex-wrap items-center justify-center gap-x-4">
      {hasProbability && (
        <Text variant="caption" color="textTertiary">{`% ${t('compare.winProbability')}`}</Text>
      )}
      <WithBenchCaption text={t('common.withBench')} />
    </View>
  );
}
