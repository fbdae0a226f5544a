import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getChangeColor, MetricTile } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useFormatters } from '@/shared/i18n';

interface ValueTilesProps {
  value: number | null;
  valueChange: number | null;
  balance: number | null;
}

export function ValueTiles({ value, valueChange, balance }: ValueTilesProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View className={`flex-row gap-2 ${isNarrowLayout ? 'flex-wrap' : ''}`}>
      <MetricTile label={t('myTeam.value')} value={formatMoney(value)} />
      <MetricTile
        label={t('myTeam.valueChange')}
        value={formatSignedMoney(valueChange)}
        color={getChangeColor(valueChange)}
      />
      <MetricTile label={t('myTeam.balance')} value={formatMoney(balance)} />
    </View>
  );
}
