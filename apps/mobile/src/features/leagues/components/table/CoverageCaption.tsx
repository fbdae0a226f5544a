import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/shared/components';
import type { RankingCoverage } from '../../services/standingsTable';

export function CoverageCaption({
  coverage,
}: {
  coverage: RankingCoverage | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!coverage) return null;
  const { loadedCount, teamCount, hasOfficialUserPosition } = coverage;
  return (
    <Text variant="caption" color="textSecondary" className="text-center">
      {t('leagues.coverage', { loadedCount, teamCount })}
      {hasOfficialUserPosition && ` ${t('leagues.officialPosition')}`}
    </Text>
  );
}
