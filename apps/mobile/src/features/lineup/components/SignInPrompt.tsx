import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/shared/components';

export function SignInPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shirt-outline"
      title={t('lineup.guest.title')}
      message={t('lineup.guest.message')}
    >
      <Button label={t('common.actions.signIn')} onPress={() => navigation.navigate('SignIn')} />
    </EmptyState>
  );
}
