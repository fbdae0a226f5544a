import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/shared/components';

export function MissingKnockoutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('knockouts.bracket.title')}>
      <EmptyState icon="git-network-outline" title={t('knockouts.notFound')} />
    </Screen>
  );
}
