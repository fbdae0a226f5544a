import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/platform/ServicesContext';
import { useLocale } from '@/shared/i18n';
import {
  pushAvailabilityChanged,
  selectIsInForeground,
  selectIsOnline,
  selectSettings,
  settingsChanged,
  useAppDispatch,
  useAppSelector,
  type AppThunk,
} from '@/state';
import { selectAlertTeamIds } from '../services/alertTeams';
import { createDeviceSynchronizer } from '../services/deviceRegistration';

const RETRY_INTERVAL_MS = 30_000;

/** A failed read keeps the stored token, which is valid until the system replaces it. */
function storePushToken(pushToken: string | null): AppThunk {
  return (dispatch, getState) => {
    if (pushToken !== null) dispatch(settingsChanged({ pushToken }));
    else if (selectSettings(getState()).pushToken === null)
      dispatch(pushAvailabilityChanged(false));
  };
}

function usePushToken(isNeeded: boolean): void {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  useEffect(() => {
    if (!isNeeded) return;
    const handleToken = (pushToken: string | null): void => dispatch(storePushToken(pushToken));
    void pushGateway.registerToken().then(handleToken);
    return pushGateway.onTokenChange(handleToken);
  }, [dispatch, pushGateway, isNeeded]);
}

/** Keeps the server's registration in step with the toggle, token, language and followed teams. */
export function useDeviceRegistration(isPermitted: boolean | undefined): void {
  const dispatch = useAppDispatch();
  const { platform } = useServices().pushGateway;
  const locale = useLocale();
  const teamIds = useAppSelector(selectAlertTeamIds);
  const { goalAlerts, pushToken } = useAppSelector(selectSettings);
  const isActive = useAppSelector((state) => selectIsOnline(state) && selectIsInForeground(state));
  const [synchronizeDevice] = useState(() => createDeviceSynchronizer(dispatch));

  const isEnabled = goalAlerts && isPermitted === true;
  const device = useMemo(
    () => (isEnabled && pushToken !== null ? { pushToken, platform, locale, teamIds } : null),
    [isEnabled, pushToken, platform, locale, teamIds],
  );
  const canSynchronize = isActive && isPermitted !== undefined;

  usePushToken(isEnabled && isActive);
  useEffect(() => {
    if (!canSynchronize) return;
    synchronizeDevice(device);
    const timer = setInterval(() => synchronizeDevice(device), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canSynchronize, device, synchronizeDevice]);
}
