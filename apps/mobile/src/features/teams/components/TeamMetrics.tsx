import type { TeamRound } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricTile, SectionHeading } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';

export function TeamMetrics({ teamRound }: { teamRound: TeamRound }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPoints } = useFormatters();
  const lastCountedRound = teamRound.isFinal ? teamRound.round : teamRound.round - 1;
  return (
    <>
      <SectionHeading
        title={t('teams.detail.season')}
        caption={
          lastCountedRound > 0
            ? t('teams.detail.afterRound', { round: lastCountedRound })
            : undefined
        }
      />
      <View className="flex-row flex-wrap gap-2">
        <MetricTile
          label={t('teams.detail.championship')}
          value={formatPoints(teamRound.championshipPoints)}
        />
        <MetricTile label={t('teams.detail.value')} value={formatMoney(teamRound.value)} />
      </View>
    </>
  );
}
