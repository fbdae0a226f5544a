import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState, MetricTile, Notice, SectionHeading, SkeletonRows } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import type { PlayerDetail } from '../../hooks/usePlayerDetail';
import { MatchTile } from '../matches/MatchTile';
import { ScoutList } from './ScoutList';

function TeamsStatus({ detail }: { detail: PlayerDetail }): ReactElement | null {
  const { t } = useTranslation();
  if (detail.haveTeamsFailed) {
    return (
      <Notice
        tone="warning"
        message={t('round.player.teamsFailed')}
        action={{ label: t('common.actions.retry'), onPress: detail.retry }}
      />
    );
  }
  if (detail.fieldingTeams.length > 0) return null;
  return detail.areTeamsLoading ? (
    <SkeletonRows rowCount={2} />
  ) : (
    <Notice message={t('round.player.noTeams')} />
  );
}

/** Everything in the player sheet above the rows of the followed teams. */
export function PlayerSummary({ detail }: { detail: PlayerDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatPoints, formatMoney } = useFormatters();
  const { player, playerState, match, score, absence, fieldingTeams } = detail;
  if (!player && playerState.error)
    return <ErrorState error={playerState.error} onRetry={detail.retry} />;
  if (!player && playerState.isLoading) return <SkeletonRows rowCount={4} />;

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <MetricTile
          label={t('round.player.points')}
          value={formatPoints(score?.points ?? null)}
          color={score && score.points < 0 ? 'negative' : 'accentText'}
        />
        <MetricTile
          label={t('round.player.average')}
          value={formatPoints(player?.averagePoints ?? null)}
        />
        <MetricTile label={t('round.player.price')} value={formatMoney(player?.price ?? null)} />
      </View>
      {match && <MatchTile match={match} />}
      <SectionHeading title={t('round.player.scouts')} />
      <ScoutList score={score} absence={absence} />
      <SectionHeading
        title={t('round.player.followedTeams')}
        caption={
          fieldingTeams.length > 0
            ? t('common.teamCount', { count: fieldingTeams.length })
            : undefined
        }
      />
      <TeamsStatus detail={detail} />
    </>
  );
}
