import { STARTER_COUNT } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreCorrectionsCard } from '@/features/corrections';
import { EmptyState, Screen, Skeleton, SkeletonRows } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { selectFollowedTeams, useAppSelector, useMarket, useTeamRound } from '@/state';

import { FollowButton, FollowedTeamOptions } from './followControls';
import { TeamActions } from './TeamActions';
import { TeamLineup } from './TeamLineup';
import { TeamMetrics } from './TeamMetrics';
import { TeamScoreCard } from './TeamScoreCard';

export function TeamDetailScreen({ route }: ScreenProps<'TeamDetail'>): ReactElement {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const { error: marketError, staleness, refresh } = useMarket();
  const { result, round, context } = useTeamRound(teamId, route.params.round);
  const { status, teamRound } = result;
  const followedTeam = useAppSelector(selectFollowedTeams).find((team) => team.teamId === teamId);
  const team = teamRound?.team ?? followedTeam;
  const formation = status === 'ready' ? teamRound?.formation : null;
  return (
    <Screen
      title={team?.name ?? t('teams.detail.title')}
      subtitle={team && [team.ownerNickname, formation].filter(Boolean).join(' · ')}
      actions={status === 'ready' && <TeamActions {...route.params} />}
      footer={team && !followedTeam && <FollowButton team={team} />}
      isLoading={status === 'loading'}
      skeleton={
        <>
          <Skeleton className="h-20 rounded-liveCard" />
          <SkeletonRows rowCount={STARTER_COUNT} />
        </>
      }
      error={marketError ?? (status === 'failed' ? result.error : null)}
      staleness={staleness}
      onRefresh={refresh}
    >
      {status === 'noRound' && (
        <EmptyState
          icon="hourglass-outline"
          title={t('teams.detail.noRoundTitle')}
          message={t('errors.round_not_started')}
        />
      )}
      {status === 'noLineup' && (
        <EmptyState
          icon="shirt-outline"
          title={t('common.noLineup')}
          message={t('teams.detail.noLineupMessage', { round })}
        />
      )}
      {status === 'ready' && teamRound && (
        <>
          <TeamScoreCard teamRound={teamRound} />
          {teamRound.isFinal && <ScoreCorrectionsCard teamId={teamId} round={teamRound.round} />}
          <TeamLineup teamRound={teamRound} context={context} />
        </>
      )}
      {teamRound && <TeamMetrics teamRound={teamRound} />}
      {team && followedTeam && <FollowedTeamOptions team={team} />}
    </Screen>
  );
}
