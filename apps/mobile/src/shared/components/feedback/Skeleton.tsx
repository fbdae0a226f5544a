import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Pulse } from '../ui/motion';

const PULSE_DURATION_MS = 850;

/** A placeholder block; `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return (
    <View className={`overflow-hidden ${className}`}>
      <Pulse durationMs={PULSE_DURATION_MS} style={{ flex: 1 }}>
        <View className="flex-1 bg-surfaceRaised" />
      </Pulse>
    </View>
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessibilityLabel={t('common.loading')}>
      <Pulse durationMs={PULSE_DURATION_MS}>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View
            key={rowIndex}
            className={`h-[58px] flex-row items-center gap-3 border-divider px-3 ${rowIndex > 0 ? 'border-t' : ''}`}
          >
            <View className="h-9 w-9 rounded-control bg-surfaceRaised" />
            <View className="flex-1 gap-2">
              <View className="h-3 w-3/5 rounded-tag bg-surfaceRaised" />
              <View className="h-2.5 w-2/5 rounded-tag bg-surfaceRaised" />
            </View>
            <View className="h-4 w-12 rounded-tag bg-surfaceRaised" />
          </View>
        ))}
      </Pulse>
    </Card>
  );
}
