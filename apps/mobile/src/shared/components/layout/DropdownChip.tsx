import { type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, View, type ViewStyle } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { useThemeColors } from '../../styles/colors';
import { FilterChip } from '../ui/FilterChip';
import { Icon, type IconName } from '../ui/Icon';
import type { OptionValue, SelectionProps, SelectOption } from '../ui/selection';
import { Text } from '../ui/Text';
import { ActionSheet } from './ActionSheet';

// The chip is the control; the library's own field only anchors the menu below it.
const ANCHOR_STYLE: ViewStyle = {
  position: 'absolute',
  left: 0,
  right: 0,
  bottom: -4,
  height: 0,
  overflow: 'hidden',
};
const ANCHOR_TEXT_PROPS = { 'aria-hidden': true };
/** Seven and a half items: the half shows that the menu scrolls. */
const MENU_MAX_HEIGHT_DP = 364;
const MENU_STYLE: ViewStyle = {
  left: 0,
  width: 'auto',
  marginHorizontal: 16,
  marginBottom: 48,
  borderRadius: 16,
  borderWidth: 1,
  overflow: 'hidden',
};

interface DropdownChipProps<Value> extends SelectionProps<Value> {
  label: string;
  accessibilityLabel: string;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
}

function renderMenuItem({ label }: SelectOption<OptionValue>, isSelected?: boolean): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2 px-4 py-2">
      <Text variant="rowTitle" color={isSelected ? 'accentText' : 'textPrimary'} className="flex-1">
        {label}
      </Text>
      {isSelected && <Icon name="checkmark" color="accentText" />}
    </View>
  );
}

export function DropdownChip<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...chipProps
}: DropdownChipProps<Value>): ReactElement {
  const colors = useThemeColors();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // The library nests its menu in one accessible view, so VoiceOver cannot reach the items.
  async function openOptions(): Promise<void> {
    Keyboard.dismiss();
    if (await AccessibilityInfo.isScreenReaderEnabled()) {
      setIsSheetVisible(true);
    } else {
      dropdownRef.current?.open();
    }
  }

  return (
    <View>
      <FilterChip {...chipProps} hasCaret onPress={() => void openOptions()} />
      <Dropdown
        ref={dropdownRef}
        // The library writes an `_index` property to each item.
        data={options.map((option) => ({ ...option }))}
        labelField="label"
        valueField="value"
        value={{ value }}
        onChange={(option: SelectOption<Value>) => onChange(option.value)}
        renderItem={renderMenuItem}
        placeholder=""
        maxHeight={MENU_MAX_HEIGHT_DP}
        autoScroll={false}
        inverted={false}
        activeColor={colors.accentSubtle}
        backgroundColor={colors.scrim}
        selectedTextProps={ANCHOR_TEXT_PROPS}
        style={ANCHOR_STYLE}
        containerStyle={[
          MENU_STYLE,
          { backgroundColor: colors.surface, borderColor: colors.divider },
        ]}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={chipProps.accessibilityLabel}
        onClose={() => setIsSheetVisible(false)}
        actions={options.map((option) => ({
          label: option.label,
          isSelected: option.value === value,
          onPress: () => onChange(option.value),
        }))}
      />
    </View>
  );
}
