import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TINTED_TONES, type Tone } from '../../styles/tones';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: NoticeProps): ReactElement {
  const isAlert = tone === 'negative' || tone === 'warning';
  const isNeutral = tone === 'neutral';
  const { color, backgroundClassName } = TINTED_TONES[tone];
  const defaultIcon = isAlert ? 'alert-circle-outline' : 'information-circle-outline';
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-card p-3 ${isNeutral ? 'border border-divider bg-surface' : backgroundClassName}`}
    >
      <Icon name={icon ?? defaultIcon} color={isNeutral ? 'info' : color} />
      <View className="flex-1 gap-1.5">
        <View accessible accessibilityRole={isAlert ? 'alert' : 'text'}>
          {title !== undefined && (
            <Text variant="label" weight="bold" color={color}>
              {title}
            </Text>
          )}
          <Text variant="label" weight="regular" color={isNeutral ? 'textSecondary' : color}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            hitSlop={15}
            onPress={() => action.onPress()}
            className="self-start"
          >
            <Text
              variant="label"
              weight="bold"
              color={isNeutral ? 'accentText' : 'textPrimary'}
              className="underline"
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
