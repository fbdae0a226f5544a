import type { StandingFilter } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getChangeColor, LiveCard, LiveLabel, MetricTile, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import { selectIsLive, useAppSelector } from '@/state';
import type { RivalAnalysis } from '../../services/analyzeRivals';
import { AdjacentTeam } from './AdjacentTeam';

interface RivalsSummaryProps {
  analysis: RivalAnalysis;
  filter: StandingFilter;
}

function AdjacentTeamsCard({
  analysis: { above, below, userRow },
  filter,
}: RivalsSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPosition } = useFormatters();
  const isLive = useAppSelector(selectIsLive);
  if (!above && !below) return null;
  const title = t('leagues.adjacent.title');
  return (
    <LiveCard isLive={isLive}>
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
        <LiveLabel isLive={isLive} label={title} />
        <Text variant="caption" color="textSecondary" className="shrink">
          {t('leagues.adjacent.userPosition', {
            position: formatPosition(userRow.position),
            filter: t(`leagues.filters.${filter}`),
          })}
        </Text>
      </View>
      {above && (
        <AdjacentTeam isPrimary userTeamId={userRow.teamId} direction="above" difference={above} />
      )}
      {below && (
        <AdjacentTeam
          isPrimary={!above}
          userTeamId={userRow.teamId}
          direction="below"
          difference={below}
        />
      )}
    </LiveCard>
  );
}

export function RivalsSummary(props: RivalsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatPoints, formatSignedPoints } = useFormatters();
  const { userRow, rivalMeanPoints, leadPoints } = props.analysis;
  return (
    <>
      <AdjacentTeamsCard {...props} />
      <View className="flex-row flex-wrap gap-2">
        <MetricTile
          label={t('leagues.rivals.userPoints')}
          value={formatPoints(userRow.roundPoints)}
        />
        <MetricTile label={t('leagues.rivals.meanPoints')} value={formatPoints(rivalMeanPoints)} />
        <MetricTile
          label={t('leagues.rivals.leadPoints')}
          value={formatSignedPoints(leadPoints)}
          color={getChangeColor(leadPoints)}
        />
      </View>
    </>
  );
}
