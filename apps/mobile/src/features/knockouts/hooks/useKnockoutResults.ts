import { useEffect } from 'react';
import {
  liveDataReceived,
  selectKnockouts,
  useActionListener,
  useAppDispatch,
  useAppSelector,
} from '@/state';
import { updateKnockouts } from '../services/updateKnockouts';

/** Updates the stored knockouts at launch, after an import and after each refresh. */
export function useKnockoutResults(): void {
  const dispatch = useAppDispatch();
  const knockouts = useAppSelector(selectKnockouts);
  useEffect(() => void dispatch(updateKnockouts()), [dispatch, knockouts]);
  useActionListener(liveDataReceived, () => void dispatch(updateKnockouts()));
}
