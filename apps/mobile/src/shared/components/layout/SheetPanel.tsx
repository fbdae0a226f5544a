import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope } from '../../styles/ThemeScope';
import { IconButton } from '../ui/IconButton';
import { Entrance } from '../ui/motion';
import { Text } from '../ui/Text';
import { DraggableSheet } from './DraggableSheet';
import { KeyboardSafeView } from './KeyboardSafeView';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  isDismissible?: boolean;
  /** False gives a body of full height without padding, for content that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  isDismissible = true,
  isScrollable = true,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const dismiss = isDismissible ? onClose : undefined;
  const insets = useSafeAreaInsets();
  // Above a keyboard, a tenth of the height is less than the status bar.
  const heightStyle: ViewStyle = {
    maxHeight: '90%',
    marginTop: insets.top,
    flexShrink: 1,
    height: isScrollable ? undefined : '90%',
  };
  const header = (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text accessibilityRole="header" variant="title" numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton
        icon="close"
        accessibilityLabel={t('common.actions.close')}
        isDisabled={!isDismissible}
        onPress={onClose}
      />
    </View>
  );
  return (
    <ThemeScope accessibilityViewIsModal onAccessibilityEscape={dismiss} className="flex-1">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={dismiss}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardSafeView>
        <Entrance style={heightStyle}>
          <DraggableSheet header={header} onDismiss={dismiss}>
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-4 pb-4"
              >
                {children}
              </ScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {footer ? <View className="gap-2 px-4 pb-4 pt-2">{footer}</View> : null}
          </DraggableSheet>
        </Entrance>
      </KeyboardSafeView>
    </ThemeScope>
  );
}
