import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useActiveScheme, useThemeColors } from '../../styles/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../styles/typography';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function InputBox({
  icon,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const colors = useThemeColors();
  const scheme = useActiveScheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-progressFill' : 'border-outline';
  return (
    <View
      className={`flex-row items-center gap-2 rounded-control border bg-surfaceRaised pl-3 pr-1.5 ${isInvalid ? 'border-negative' : validBorderClassName}`}
    >
      {icon && <Icon name={icon} size={18} color="textTertiary" />}
      <TextInput
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.progressFill}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className="min-h-[46px] min-w-0 flex-1"
        style={{
          fontSize: TYPOGRAPHY.rowTitle.fontSize,
          color: inputProps.editable === false ? colors.textTertiary : colors.textPrimary,
        }}
      />
      {trailing}
    </View>
  );
}
