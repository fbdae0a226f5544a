import { MAX_NAME_LENGTH } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { IconName } from './Icon';
import { TextField } from './TextField';

interface NameFieldProps<Values extends FieldValues> extends Pick<
  UseControllerProps<Values>,
  'control' | 'name'
> {
  label: string;
  placeholder: string;
  icon: IconName;
}

/** A form field that `nameSchema` validates, with its length in code points, as zod counts it. */
export function NameField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: NameFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      returnKeyType="done"
      value={value}
      onChangeText={onChange}
      hint={`${[...String(value).trim().normalize()].length}/${MAX_NAME_LENGTH}`}
      errorMessage={error && t('common.nameError', { maxLength: MAX_NAME_LENGTH })}
    />
  );
}
