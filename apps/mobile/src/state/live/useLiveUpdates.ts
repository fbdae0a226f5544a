import { useEffect } from 'react';
import { selectIsInForeground, selectIsOnline } from '../connection/connectionSlice';
import { selectNextPollAt, selectShouldStream } from '../connection/pollSchedule';
import { useAppDispatch, useAppSelector } from '../hooks';
import { refreshLiveData } from './refreshLiveData';
import { openScoreStream } from './scoreStream';

/** Runs the poll and the stream. Both stop offline and in the background, and resume at once. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const isActive = useAppSelector((state) => selectIsOnline(state) && selectIsInForeground(state));
  const nextPollAt = useAppSelector(selectNextPollAt);
  const shouldStream = useAppSelector(selectShouldStream);

  useEffect(() => {
    if (isActive) void dispatch(refreshLiveData());
  }, [dispatch, isActive]);

  useEffect(() => {
    if (!isActive || nextPollAt === null) return;
    const timer = setTimeout(() => void dispatch(refreshLiveData()), nextPollAt - Date.now());
    return () => clearTimeout(timer);
  }, [dispatch, isActive, nextPollAt]);

  useEffect(() => {
    if (shouldStream) return dispatch(openScoreStream());
  }, [dispatch, shouldStream]);
}
