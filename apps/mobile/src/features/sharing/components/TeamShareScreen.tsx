import { buildLineupBreakdown, type TeamRound } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, PlayedCountBar, ScoredPitch, TeamShield, Text } from '@/shared/components';
import { useFormatters } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { useMarket, useTeamRound } from '@/state';
import { SharePreview } from './SharePreview';

function TeamSummary({ teamRound }: { teamRound: TeamRound }): ReactElement {
  const { t } = useTranslation();
  const { formatPoints } = useFormatters();
  const { team, formation, livePoints, projectedPoints, playedCount } = teamRound;
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <TeamShield url={team.shieldUrl} size={44} />
      <View className="flex-1">
        <Text variant="rowTitle">{team.name}</Text>
        <Text variant="caption" color="textSecondary">
          {[team.ownerNickname, formation].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="score" color="accentText">
          {formatPoints(livePoints)}
        </Text>
        <PlayedCountBar playedCount={playedCount} />
        {projectedPoints !== livePoints && (
          <Text variant="caption" weight="bold" color="info">
            {t('common.withBenchPoints', { points: formatPoints(projectedPoints) })}
          </Text>
        )}
      </View>
    </View>
  );
}

export function TeamShareScreen({ route }: ScreenProps<'TeamShare'>): ReactElement {
  const { t } = useTranslation();
  const market = useMarket();
  const { result, round, isFinal, context } = useTeamRound(route.params.teamId, route.params.round);
  const { status, teamRound } = result;
  const hasNothingToShare = status === 'noRound' || status === 'noLineup';
  return (
    <SharePreview
      badge={t('common.round', { round })}
      isFinal={isFinal}
      isLoading={status === 'loading'}
      error={market.error ?? result.error}
      onRetry={market.refresh}
      empty={
        hasNothingToShare && (
          <EmptyState
            icon="shirt-outline"
            title={t('sharing.emptyTitle')}
            message={t(`sharing.${status}`)}
          />
        )
      }
    >
      {teamRound && (
        <>
          <TeamSummary teamRound={teamRound} />
          <ScoredPitch
            entries={buildLineupBreakdown(teamRound, context).starters}
            isFinal={isFinal}
          />
        </>
      )}
    </SharePreview>
  );
}
