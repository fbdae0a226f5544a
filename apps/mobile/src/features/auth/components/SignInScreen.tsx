import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema, type LoginRequest } from '@parciometro/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button, Logo, Notice, Screen, Text, Wordmark } from '@/shared/components';
import {
  selectAccountEmail,
  selectIsOnline,
  selectIsSessionExpired,
  useAppSelector,
} from '@/state';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useSignInRequest } from '../hooks/useSignInRequest';
import { signInWithPassword } from '../services/authRequests';
import { SignInError } from './SignInError';
import { SignInFields } from './SignInFields';

function SignInHeader(): ReactElement | null {
  const { t } = useTranslation();
  // Without the header, both fields and the button fit above the keyboard of a small phone.
  if (useIsKeyboardVisible()) return null;
  return (
    <View className="items-center gap-2 px-6 pb-4 pt-2">
      <View className="mb-2">
        <Logo size={88} />
      </View>
      <Wordmark variant="score" />
      <Text color="textSecondary" className="text-center">
        {t('auth.signIn.introduction')}
      </Text>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const email = useAppSelector(selectAccountEmail);
  const request = useSignInRequest();
  const form = useForm<LoginRequest>({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { email: email ?? '', password: '' },
  });

  function submitForm(): void {
    void form.handleSubmit((login) => {
      Keyboard.dismiss();
      if (isOnline) request.send(signInWithPassword(login));
    })();
  }

  return (
    <Screen variant="modal">
      <SignInHeader />
      {isSessionExpired && <Notice tone="warning" message={t('auth.signIn.sessionExpired')} />}
      <SignInFields form={form} onSubmit={submitForm} />
      <SignInError error={request.error} refusalMessage={t('errors.invalid_credentials')} />
      <Button
        label={t('common.actions.signIn')}
        isBusy={request.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
      <Button
        variant="secondary"
        icon="globe-outline"
        label={t('auth.webSignIn.title')}
        isDisabled={!isOnline || request.isPending}
        onPress={() => navigation.navigate('WebSignIn')}
      />
      <Button
        variant="text"
        label={t('auth.signIn.continueAsGuest')}
        onPress={() => navigation.goBack()}
      />
      <Text variant="caption" color="textTertiary" className="mt-auto px-6 text-center">
        {t('common.nonAffiliation')}
      </Text>
    </Screen>
  );
}
