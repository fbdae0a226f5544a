import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  IconButton,
  Notice,
  Screen,
  SkeletonRows,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { useMarket, useTeamRounds } from '@/state';
import { OpponentPicker } from './OpponentPicker';
import { PlayerComparison } from './PlayerComparison';
import { TotalsCard } from './TotalsCard';

interface ComparisonProps {
  teamId: number;
  opponentId: number;
  requestedRound: number | undefined;
  onChangeOpponent: () => void;
}

function Comparison({
  teamId,
  opponentId,
  requestedRound,
  onChangeOpponent,
}: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { isLoading, error, staleness, refresh } = useMarket();
  const { results, round, isFinal, context, retry } = useTeamRounds([teamId, opponentId], {
    round: requestedRound,
  });
  const [own, opponent] = results;
  const teamError = own?.error ?? opponent?.error;
  const statuses = results.map(({ status }) => status);

  return (
    <Screen
      title={t('compare.title')}
      subtitle={round === null ? undefined : t('common.round', { round })}
      actions={
        <IconButton
          icon="swap-horizontal"
          accessibilityLabel={t('compare.changeOpponent')}
          onPress={onChangeOpponent}
        />
      }
      isLoading={isLoading}
      error={error}
      staleness={staleness}
      onRefresh={refresh}
    >
      {!own || !opponent || own.status === 'noRound' ? (
        <EmptyState
          icon="time-outline"
          title={t('compare.noRoundTitle')}
          message={t('compare.noRoundMessage')}
        />
      ) : (
        <>
          <TotalsCard own={own} opponent={opponent} context={context} isFinal={isFinal} />
          {teamError && <ErrorState error={teamError} onRetry={retry} />}
          {statuses.includes('loading') && <SkeletonRows rowCount={6} />}
          {statuses.includes('noLineup') ? (
            <Notice message={t('compare.noLineup')} />
          ) : (
            own.teamRound &&
            opponent.teamRound && (
              <PlayerComparison
                own={own.teamRound}
                opponent={opponent.teamRound}
                context={context}
              />
            )
          )}
        </>
      )}
    </Screen>
  );
}

export function CompareScreen({ route: { params } }: ScreenProps<'Compare'>): ReactElement {
  const [opponentId, setOpponentId] = useState(params.opponentId ?? null);
  if (opponentId === null)
    return <OpponentPicker teamId={params.teamId} onSelect={setOpponentId} />;
  return (
    <Comparison
      teamId={params.teamId}
      opponentId={opponentId}
      requestedRound={params.round}
      onChangeOpponent={() => setOpponentId(null)}
    />
  );
}
