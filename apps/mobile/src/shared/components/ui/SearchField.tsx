import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  isDisabled?: boolean;
  autoFocus?: boolean;
}

export function SearchField({ isDisabled = false, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { placeholder, value, onChangeText } = inputProps;
  return (
    <InputBox
      {...inputProps}
      icon="search-outline"
      accessibilityLabel={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      editable={!isDisabled}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            accessibilityLabel={t('common.actions.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
