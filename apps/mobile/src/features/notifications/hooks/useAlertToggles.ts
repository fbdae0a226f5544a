import { useServices } from '@/platform/ServicesContext';
import { selectSettings, settingsChanged, useAppDispatch, useAppSelector } from '@/state';
import { useGetPermissionQuery } from '../api/permissionApi';
import { logFailure } from '../services/logFailure';

type ToggleName = 'marketAlert' | 'goalAlerts';

interface AlertToggles {
  /** Whether the system withholds the permission. Both toggles then show as off. */
  isBlocked: boolean;
  changeToggle: (name: ToggleName, isOn: boolean) => void;
}

/** A toggle is stored as on even without the permission, so it takes effect once that is granted. */
export function useAlertToggles(): AlertToggles {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const { marketAlert, goalAlerts } = useAppSelector(selectSettings);
  const { data: permission, refetch } = useGetPermissionQuery();

  async function obtainPermission(): Promise<void> {
    if (permission === 'denied') return pushGateway.openSystemSettings();
    await pushGateway.requestPermission();
    await refetch();
  }

  async function changeToggle(name: ToggleName, isOn: boolean): Promise<void> {
    if (isOn && permission !== 'granted') await obtainPermission().catch(logFailure);
    dispatch(settingsChanged({ [name]: isOn }));
  }

  // Android asks twice, so its permission is still undetermined after the first refusal.
  const wasRefused = permission === 'undetermined' && (marketAlert || goalAlerts);
  return {
    isBlocked: permission === 'denied' || wasRefused,
    changeToggle: (name, isOn) => void changeToggle(name, isOn),
  };
}
