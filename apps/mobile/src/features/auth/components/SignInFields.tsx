import type { LoginRequest } from '@parciometro/contract';
import { useState, type ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, TextField } from '@/shared/components';

interface SignInFieldsProps {
  form: UseFormReturn<LoginRequest>;
  onSubmit: () => void;
}

export function SignInFields({ form, onSubmit }: SignInFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <Card className="gap-4 p-4">
      <Controller
        control={form.control}
        name="email"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <TextField
            ref={ref}
            label={t('auth.signIn.email')}
            icon="mail-outline"
            value={value}
            onChangeText={onChange}
            errorMessage={error && t('auth.signIn.invalidEmail')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="email"
            textContentType="username"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="password"
        render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
          <TextField
            ref={ref}
            label={t('auth.signIn.password')}
            icon="lock-closed-outline"
            value={value}
            onChangeText={onChange}
            errorMessage={
              error && t(value ? 'auth.signIn.passwordTooLong' : 'auth.signIn.missingPassword')
            }
            secureTextEntry={!isPasswordVisible}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={onSubmit}
            trailing={
              <IconButton
                variant="plain"
                icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                accessibilityLabel={t(
                  isPasswordVisible ? 'auth.signIn.hidePassword' : 'auth.signIn.showPassword',
                )}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
        )}
      />
    </Card>
  );
}
