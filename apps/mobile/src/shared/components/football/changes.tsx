import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../i18n';
import type { ColorToken } from '../../styles/colors';
import type { TextVariant } from '../../styles/typography';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const FORMATTER_NAMES = {
  points: 'formatSignedPoints',
  money: 'formatSignedMoney',
  amount: 'formatSignedAmount',
} as const;

export function getChangeColor(change: number | null): ColorToken {
  if (change === null || change === 0) {
    return 'textSecondary';
  }
  return change > 0 ? 'positive' : 'negative';
}

interface SignedChangeProps {
  value: number | null;
  unit?: keyof typeof FORMATTER_NAMES;
  variant?: TextVariant;
}

export function SignedChange({
  value,
  unit = 'points',
  variant = 'label',
}: SignedChangeProps): ReactElement {
  const formatChange = useFormatters()[FORMATTER_NAMES[unit]];
  return (
    <Text isFitted variant={variant} color={getChangeColor(value)}>
      {formatChange(value)}
    </Text>
  );
}

export function PositionChange({ change }: { change: number | null }): ReactElement | null {
  const { formatNumber } = useFormatters();
  if (change === null) {
    return null;
  }
  const color = getChangeColor(change);
  return (
    <View className="flex-row items-center">
      {change !== 0 && (
        <Icon name={change > 0 ? 'caret-up' : 'caret-down'} size={12} color={color} />
      )}
      <Text variant="tag" color={color}>
        {change === 0 ? '=' : formatNumber(Math.abs(change))}
      </Text>
    </View>
  );
}
