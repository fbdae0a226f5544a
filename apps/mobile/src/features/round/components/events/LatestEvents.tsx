import type { RoundEvent } from '@parciometro/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeading } from '@/shared/components';
import type { OwnershipLookup } from '../../services/playerOwnership';
import { EventRow } from './EventRow';

const LATEST_EVENT_COUNT = 4;

interface LatestEventsProps {
  /** Newest first. */
  events: readonly RoundEvent[];
  getOwnership: OwnershipLookup;
  onShowAll: () => void;
}

export function LatestEvents({
  events,
  getOwnership,
  onShowAll,
}: LatestEventsProps): ReactElement | null {
  const { t } = useTranslation();
  // One goal costs a whole defence its clean sheet, which would fill the list.
  const latestEvents = events
    .filter(
      ({ type, playerId }) => type !== 'cleanSheetLost' || getOwnership(playerId).teamCount > 0,
    )
    .slice(0, LATEST_EVENT_COUNT);
  if (latestEvents.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={t('round.events.latest')}
        action={{ label: t('round.events.showAll'), onPress: onShowAll }}
      />
      <RowGroup>
        {latestEvents.map((event) => (
          <EventRow key={event.eventId} event={event} {...getOwnership(event.playerId)} />
        ))}
      </RowGroup>
    </>
  );
}
