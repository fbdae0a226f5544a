import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KnockoutSection } from '@/features/knockouts';
import { Screen } from '@/shared/components';
import { useMarket } from '@/state';
import { useLeagueImport } from '../hooks/useLeagueImport';
import { LeagueSection } from './list/LeagueSection';

export function LeaguesScreen(): ReactElement {
  const { t } = useTranslation();
  const { staleness, refresh } = useMarket();
  const { error, runImport } = useLeagueImport();
  return (
    <Screen
      variant="tab"
      title={t('common.tabs.leagues')}
      staleness={staleness}
      onRefresh={() => Promise.all([refresh(), runImport()])}
    >
      <LeagueSection importError={error} onRetry={() => void runImport()} />
      <KnockoutSection />
    </Screen>
  );
}
