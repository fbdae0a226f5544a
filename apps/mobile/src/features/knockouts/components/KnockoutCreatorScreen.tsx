import { KNOCKOUT_SIZES, listStartRounds } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/screenProps';
import { selectKnockout, useAppSelector, useMarket } from '@/state';
import { KnockoutForm } from './creator/KnockoutForm';

/** Creates a knockout or, with `knockoutId`, edits a pending one. */
export function KnockoutCreatorScreen({ route }: ScreenProps<'KnockoutCreator'>): ReactElement {
  const { t } = useTranslation();
  const { market, isLoading, error, refresh } = useMarket();
  const knockout = useAppSelector((state) => selectKnockout(state, route.params.knockoutId));
  const title = t(knockout ? 'knockouts.creator.editTitle' : 'knockouts.create');

  if (!market)
    return <Screen title={title} isLoading={isLoading} error={error} onRetry={refresh} />;

  const hasStarted = knockout !== undefined && knockout.status !== 'pending';
  const hasRoundsLeft = listStartRounds(KNOCKOUT_SIZES[0], market).length > 0;
  if (!hasStarted && hasRoundsLeft)
    return <KnockoutForm title={title} knockout={knockout} market={market} />;

  const reason = hasStarted ? 'locked' : 'noRounds';
  return (
    <Screen title={title}>
      <EmptyState
        icon={hasStarted ? 'lock-closed-outline' : 'calendar-outline'}
        title={t(`knockouts.creator.${reason}Title`)}
        message={t(`knockouts.creator.${reason}Message`)}
      />
    </Screen>
  );
}
