import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, RowGroup, SettingsRow } from '@/shared/components';

const STATEMENTS = [
  { name: 'purpose', icon: 'trophy-outline' },
  { name: 'password', icon: 'lock-closed-outline' },
  { name: 'removal', icon: 'log-out-outline' },
] as const;

export function WebSignInConsent(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="globe-outline"
        title={t('auth.webSignIn.heading')}
        message={t('auth.webSignIn.introduction')}
      />
      <RowGroup>
        {STATEMENTS.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            title={t(`auth.webSignIn.${name}.title`)}
            caption={t(`auth.webSignIn.${name}.caption`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
