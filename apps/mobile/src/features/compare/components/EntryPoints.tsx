import type { LineupEntry } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { Icon, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

/** A starter's points, or an icon if he has none yet. */
export function EntryPoints({ entry }: { entry: LineupEntry }): ReactElement {
  const { formatPoints } = useFormatters();
  if (entry.countedPoints === null) {
    return (
      <Icon
        name={entry.isMatchOver ? 'close-circle-outline' : 'time-outline'}
        size={16}
        color="warning"
      />
    );
  }
  return <Text weight="bold">{formatPoints(entry.countedPoints)}</Text>;
}
