import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, SectionHeading } from '@/shared/components';
import type { RoundEvents } from '../../hooks/useRoundEvents';
import { ListFeedback } from '../ListFeedback';
import type { ListTabProps } from '../listTabProps';
import { EventRow } from './EventRow';

interface EventsTabProps extends ListTabProps {
  roundEvents: RoundEvents;
  /** With the market open, the events are of the round before the one in the screen's title. */
  isPastRound: boolean;
}

export function EventsTab({
  roundEvents,
  isPastRound,
  followedRound,
  emptyTitle,
  onRefresh,
}: EventsTabProps): ReactElement {
  const { t } = useTranslation();
  const { events, state, refetch } = roundEvents;
  const { round, getOwnership } = followedRound;
  return (
    <CardList
      data={events}
      getKey={({ eventId }) => String(eventId)}
      renderRow={(event) => <EventRow event={event} {...getOwnership(event.playerId)} />}
      header={
        isPastRound &&
        events.length > 0 && <SectionHeading title={t('round.events.pastHeading', { round })} />
      }
      empty={
        <ListFeedback
          state={state}
          onRetry={refetch}
          emptyTitle={emptyTitle}
          emptyMessage={t('round.events.emptyMessage')}
        />
      }
      onRefresh={onRefresh}
    />
  );
}
