import { SCOUT_POINTS } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Tag } from '../ui/Tag';

const SCOUT_CODES = Object.keys(SCOUT_POINTS);

/** The `[code, count]` pairs with a count above zero, in display order. */
export function listScouts(scouts: Record<string, number>): [string, number][] {
  return Object.entries(scouts)
    .filter(([, count]) => count > 0)
    .sort(
      ([firstCode], [secondCode]) =>
        SCOUT_CODES.indexOf(firstCode) - SCOUT_CODES.indexOf(secondCode),
    );
}

export function ScoutTags({ scouts }: { scouts: Record<string, number> }): ReactElement {
  return (
    <View className="shrink flex-row flex-wrap gap-1">
      {listScouts(scouts).map(([code, count]) => (
        <Tag
          key={code}
          label={count > 1 ? `${count} ${code}` : code}
          tone={(SCOUT_POINTS[code] ?? 0) < 0 ? 'negative' : 'positive'}
        />
      ))}
    </View>
  );
}
