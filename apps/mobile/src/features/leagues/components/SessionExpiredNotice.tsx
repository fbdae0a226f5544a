import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components';

export function SessionExpiredNotice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      message={t('leagues.sessionExpired')}
      action={{ label: t('common.actions.signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
