import type { ReactElement } from 'react';

import type { ColorToken } from '../../styles/colors';
import { Card } from './Card';
import { Text } from './Text';

interface MetricTileProps {
  label: string;
  value: string;
  color?: ColorToken;
}

export function MetricTile({ label, value, color }: MetricTileProps): ReactElement {
  return (
    <Card accessibilityLabel={`${label}, ${value}`} className="shrink grow gap-0.5 p-3">
      <Text isFitted variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text isFitted variant="points" color={color}>
        {value}
      </Text>
    </Card>
  );
}
