import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Staleness } from '../../api/staleness';
import { useFormatters } from '../../i18n';
import { CONSTRAINED_FONT_SCALE } from '../../styles/typography';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TEXT_PROPS = {
  variant: 'label',
  color: 'warning',
  maxFontSizeMultiplier: CONSTRAINED_FONT_SCALE,
} as const;

export function LastUpdatedBanner({ staleness }: { staleness: Staleness }): ReactElement {
  const { t } = useTranslation();
  const { formatPastTime } = useFormatters();
  const { cause, lastUpdatedAt } = staleness;
  return (
    <View
      accessible
      accessibilityRole="alert"
      className="min-h-9 flex-row items-center gap-2 rounded-control bg-warningSubtle px-3 py-1.5"
    >
      <Icon
        name={cause === 'maintenance' ? 'construct-outline' : 'cloud-offline-outline'}
        size={18}
        color="warning"
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        {lastUpdatedAt !== null && (
          <Text {...TEXT_PROPS} weight="bold">
            {t('common.lastUpdated', { time: formatPastTime(lastUpdatedAt) })}
          </Text>
        )}
        <Text {...TEXT_PROPS} weight="regular">
          {t(`common.stalenessCauses.${cause}`)}
        </Text>
      </View>
    </View>
  );
}
