import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { ColorToken } from '../../styles/colors';
import { playHaptic } from '../../utils/haptics';
import { AccessibleGroup } from './AccessibleGroup';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Switch } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-3 py-2.5';

interface RowLabelProps {
  icon: IconName;
  title: string;
  caption?: string;
  captionColor?: ColorToken;
  isDestructive?: boolean;
}

function RowLabel({
  icon,
  title,
  caption,
  captionColor = 'textSecondary',
  isDestructive = false,
}: RowLabelProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <>
      {!hasLargeText && <IconTile icon={icon} tone={isDestructive ? 'negative' : 'neutral'} />}
      <View className="flex-1">
        <Text variant="rowTitle" color={isDestructive ? 'negative' : 'textPrimary'}>
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
        )}
      </View>
    </>
  );
}

function RowControls({ children }: { children: ReactNode }): ReactElement | null {
  return children ? <View className="gap-2 px-3 pb-3">{children}</View> : null;
}

interface SettingsRowProps extends RowLabelProps {
  value?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function SettingsRow({
  value,
  onPress,
  children,
  ...labelProps
}: SettingsRowProps): ReactElement {
  const isValueBelowTitle = useIsNarrowLayout() && labelProps.caption === undefined;
  const accessibilityLabel = [labelProps.title, value, labelProps.caption]
    .filter(Boolean)
    .join(', ');
  return (
    <View>
      <AccessibleGroup
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
        className={ROW_CLASS_NAME}
      >
        <RowLabel {...labelProps} caption={isValueBelowTitle ? value : labelProps.caption} />
        {value !== undefined && !isValueBelowTitle && (
          <Text color="textSecondary" className="max-w-[40%] text-right">
            {value}
          </Text>
        )}
        {onPress && <Icon name="chevron-forward" size={18} color="textTertiary" />}
      </AccessibleGroup>
      <RowControls>{children}</RowControls>
    </View>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  children?: ReactNode;
}

export function SwitchRow({
  isOn,
  onChange,
  children,
  ...labelProps
}: SwitchRowProps): ReactElement {
  return (
    <View>
      <Touchable
        accessibilityRole="switch"
        accessibilityLabel={labelProps.title}
        accessibilityHint={labelProps.caption}
        aria-checked={isOn}
        onPress={() => {
          playHaptic('selection');
          onChange(!isOn);
        }}
        className={ROW_CLASS_NAME}
      >
        <RowLabel {...labelProps} />
        <Switch isOn={isOn} />
      </Touchable>
      <RowControls>{children}</RowControls>
    </View>
  );
}
