import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BottomSheet } from './BottomSheet';

export interface SheetAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isSelected?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map(({ label, icon, onPress, isDestructive, isSelected }) => (
          <Touchable
            key={label}
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
            className="min-h-14 flex-row items-center gap-3 py-2"
          >
            {icon && <IconTile icon={icon} tone={isDestructive ? 'negative' : 'neutral'} />}
            <Text
              variant="rowTitle"
              color={isDestructive ? 'negative' : 'textPrimary'}
              className="flex-1"
            >
              {label}
            </Text>
            {isSelected && <Icon name="checkmark-circle" size={24} color="accentText" />}
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}
