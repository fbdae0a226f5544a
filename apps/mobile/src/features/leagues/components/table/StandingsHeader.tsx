import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/shared/components';
import type { StandingsTable } from '../../services/standingsTable';

/** Hidden from screen readers, since each row's label names its own values. */
export function StandingsHeader({
  filter,
  isLive,
}: Pick<StandingsTable, 'filter' | 'isLive'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="min-h-8 flex-row items-center gap-2 py-1 pl-2 pr-3">
      <Text variant="overline" color="textSecondary" className="min-w-7 text-center">
        #
      </Text>
      <Text variant="overline" color="textSecondary">
        {t('leagues.columns.team')}
      </Text>
      <Text isFitted variant="overline" color="textSecondary" className="flex-1 text-right">
        {t(isLive ? 'leagues.columns.played' : 'leagues.columns.valueChange')}
      </Text>
      <Text variant="overline" color="accentText" className="min-w-[68px] text-right">
        {t(filter === 'patrimony' ? 'leagues.columns.value' : 'leagues.columns.points')}
      </Text>
    </View>
  );
}
