import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Icon, type IconName } from '../ui/Icon';
import { Entrance } from '../ui/motion';
import { Text } from '../ui/Text';

const CENTERED_STYLE: ViewStyle = { flexGrow: 1, justifyContent: 'center' };

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons of the next actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Entrance style={CENTERED_STYLE}>
      <View className={`items-center gap-2 py-8 ${hasLargeText ? '' : 'px-6'}`}>
        <View className="mb-3 h-24 w-24 items-center justify-center rounded-pill border border-divider bg-surface">
          <Icon name={icon} size={44} color="accentText" />
        </View>
        <Text accessibilityRole="header" variant="title" className="px-4 text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" className="text-center">
            {message}
          </Text>
        )}
        {children ? <View className="mt-4 gap-3 self-stretch">{children}</View> : null}
      </View>
    </Entrance>
  );
}
