import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Entrance } from '../ui/motion';
import { Text } from '../ui/Text';
import { ToastContext, useToast } from './ToastProvider';

const POSITION_STYLE: ViewStyle = { position: 'absolute', left: 16, right: 16, bottom: 12 };

/** The focused screen draws the toast, which keeps it above native modals and clear of footers. */
export function ToastOutlet(): ReactElement | null {
  const { t } = useTranslation();
  const toast = use(ToastContext);
  const setToast = useToast();
  const isFocused = useIsFocused();
  const hasLargeText = useHasLargeText();
  if (!toast || !isFocused) {
    return null;
  }
  const { message, tone, action } = toast;
  const isNegative = tone === 'negative';
  return (
    <Entrance style={POSITION_STYLE}>
      <View
        className={`flex-row flex-wrap items-center justify-end gap-x-1 rounded-control border py-1.5 pl-3 pr-1 ${isNegative ? 'border-negative bg-negativeSubtle' : 'border-outline bg-surfaceRaised'}`}
      >
        {isNegative && !hasLargeText && <Icon name="alert-circle" size={18} color="negative" />}
        <Text variant="label" className={hasLargeText ? 'w-full' : 'flex-1'}>
          {message}
        </Text>
        {action && (
          <Button
            isCompact
            variant="text"
            label={action.label}
            onPress={() => {
              setToast(null);
              action.onPress();
            }}
          />
        )}
        <IconButton
          variant="plain"
          icon="close"
          accessibilityLabel={t('common.actions.dismiss')}
          onPress={() => setToast(null)}
        />
      </View>
    </Entrance>
  );
}
