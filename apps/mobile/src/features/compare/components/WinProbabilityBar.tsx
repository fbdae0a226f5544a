import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/shared/components';
import { SplitBar } from './SplitBar';

/** `percentage` is the chance of the team on the left. */
export function WinProbabilityBar({ percentage }: { percentage: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <SplitBar ownWeight={percentage} opponentWeight={100 - percentage} />
      <View className="flex-row items-center gap-2">
        <Text variant="label" color="accentText">{`${percentage}%`}</Text>
        <Text variant="caption" color="textSecondary" className="flex-1 text-center">
          {t('compare.winProbability')}
        </Text>
        <Text variant="label" color="info">{`${100 - percentage}%`}</Text>
      </View>
    </View>
  );
}
