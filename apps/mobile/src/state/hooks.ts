import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Calls `listener` after each matching action, without rendering the component again. */
export function useActionListener<Action extends UnknownAction>(
  actionCreator: { match: (action: unknown) => action is Action },
  listener: (action: Action) => void,
): void {
  const dispatch = useAppDispatch();
  const handleAction = useEffectEvent(listener);
  useEffect(
    () =>
      dispatch(
        addListener({ matcher: actionCreator.match, effect: (action) => handleAction(action) }),
      ),
    [actionCreator, dispatch],
  );
}
