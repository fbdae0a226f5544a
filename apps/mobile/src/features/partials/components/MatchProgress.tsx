import type { Match } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components';

const SEGMENTS: { status: Match['status']; className: string }[] = [
  { status: 'finished', className: 'bg-textTertiary' },
  { status: 'inPlay', className: 'bg-progressFill' },
  { status: 'scheduled', className: 'bg-surfaceRaised' },
];

export function MatchProgress({
  matches,
  caption,
}: {
  matches: readonly Match[];
  caption: string;
}): ReactElement {
  return (
    <View className="mt-0.5 flex-row items-center gap-2.5">
      <View className="flex-1 flex-row gap-1">
        {SEGMENTS.flatMap(({ status, className }) =>
          matches
            .filter((match) => match.status === status)
            .map(({ matchId }) => (
              <View key={matchId} className={`h-1 flex-1 rounded-pill ${className}`} />
            )),
        )}
      </View>
      <Text variant="caption" color="textSecondary" className="max-w-[60%] text-right">
        {caption}
      </Text>
    </View>
  );
}
