import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/shared/components';
import type { StandingsTable } from '../../services/standingsTable';

export function hasScoringTags({
  ranksWithBench,
  hasCaptainBonus,
  filter,
}: StandingsTable): boolean {
  return filter !== 'patrimony' && (ranksWithBench || !hasCaptainBonus);
}

/** Names the ways in which the table's points differ from those of other screens. */
export function ScoringTags({ table }: { table: StandingsTable }): ReactElement | null {
  const { t } = useTranslation();
  if (!hasScoringTags(table)) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {table.ranksWithBench && (
        <Pill tone="info" icon="swap-vertical" label={t('leagues.rankedWithBench')} />
      )}
      {!table.hasCaptainBonus && <Pill label={t('leagues.noCaptainBonus')} />}
    </View>
  );
}
