import { isGoalEvent, type RoundEvent } from '@parciometro/domain';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '@/platform/ServicesContext';
import {
  liveDataReceived,
  roundEventsReceived,
  selectIsInForeground,
  selectSettings,
  selectSnapshot,
  useActionListener,
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '@/state';
import { createGoalPresenter } from '../services/goalPresenter';
import { logFailure } from '../services/logFailure';
import { createMissedEventReader } from '../services/missedEvents';

/** Reports the events behind each change that a poll brings while the app stays in the foreground. */
function useMissedEvents(onEvents: (events: RoundEvent[]) => void): void {
  const store = useAppStore();
  const isInForeground = useAppSelector(selectIsInForeground);
  const [readMissedEvents] = useState(createMissedEventReader);
  const startAtRef = useRef<string | undefined>(undefined);

  useEffect(() => {
    startAtRef.current = undefined;
  }, [isInForeground]);

  useActionListener(liveDataReceived, ({ payload: { snapshot } }) => {
    const startAt = startAtRef.current;
    if (startAt === undefined || !selectSettings(store.getState()).goalAlerts) {
      startAtRef.current = selectSnapshot(store.getState())?.updatedAt;
    } else if (snapshot?.marketStatus === 'closed') {
      const events = store.dispatch(readMissedEvents({ startAt, endAt: snapshot.updatedAt }));
      // After a failure, the next poll that brings a change reads the same events.
      void Promise.allSettled([events.then(onEvents)]);
    }
  });
}

/** Displays the goals of followed teams' players while the app is open. */
export function useGoalAlerts(): void {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const [presentGoal] = useState(createGoalPresenter);

  const presentGoals = useCallback(
    (events: RoundEvent[]) => {
      for (const event of events.filter(isGoalEvent))
        dispatch(presentGoal(event)).catch(logFailure);
    },
    [dispatch, presentGoal],
  );

  useActionListener(roundEventsReceived, ({ payload }) => presentGoals(payload));
  useMissedEvents(presentGoals);
  useEffect(
    () => pushGateway.onGoal((event) => presentGoals([event])),
    [pushGateway, presentGoals],
  );
}
