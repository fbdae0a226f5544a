import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CONSTRAINED_FONT_SCALE } from '../../styles/typography';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  variant?: 'tab' | 'pushed' | 'modal';
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'pushed',
  onBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="mb-1 min-h-[52px] flex-row items-center gap-2 px-4 py-1.5">
      {variant !== 'tab' && (
        <View className="-ml-1.5">
          <IconButton
            variant="plain"
            icon={variant === 'modal' ? 'close' : 'arrow-back'}
            accessibilityLabel={t(
              variant === 'modal' ? 'common.actions.close' : 'common.actions.back',
            )}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        </View>
      )}
      <View className="flex-1">
        {title !== undefined && (
          <Text
            accessibilityRole="header"
            variant={variant === 'tab' ? 'screenTitle' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={CONSTRAINED_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
