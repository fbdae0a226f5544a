import { deviceResponseSchema, type DeviceRequest } from '@parciometro/contract';
import { v4 as generateUuid } from 'uuid';
import {
  deviceUnregistered,
  installationIdCreated,
  pushAvailabilityChanged,
  requestJson,
  selectInstallationId,
  type AppDispatch,
  type AppThunk,
} from '@/state';

function registerDevice(device: DeviceRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The id is stored first, since a request that times out may still have been applied.
    const installationId = selectInstallationId(getState()) ?? generateUuid();
    dispatch(installationIdCreated(installationId));
    const response = await dispatch(
      requestJson({ path: `/devices/${installationId}`, method: 'PUT', body: device }),
    );
    dispatch(pushAvailabilityChanged(deviceResponseSchema.parse(response).isPushEnabled));
  };
}

function unregisterDevice(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const installationId = selectInstallationId(getState());
    if (installationId === null) return;
    await dispatch(requestJson({ path: `/devices/${installationId}`, method: 'DELETE' }));
    dispatch(deviceUnregistered());
  };
}

/**
 * Returns a function that makes the server hold `device`, or no registration for null. It sends one
 * request at a time and none for a value that is stored, so calling it again retries a failure.
 */
export function createDeviceSynchronizer(
  dispatch: AppDispatch,
): (device: DeviceRequest | null) => void {
  let latestDevice: DeviceRequest | null = null;
  let storedJson: string | undefined;
  let lastAttempt: Promise<unknown> = Promise.resolve();

  async function sendLatestDevice(): Promise<void> {
    const deviceJson = JSON.stringify(latestDevice);
    if (deviceJson === storedJson) return;
    storedJson = undefined;
    await dispatch(latestDevice ? registerDevice(latestDevice) : unregisterDevice());
    storedJson = deviceJson;
  }

  return (device) => {
    latestDevice = device;
    lastAttempt = Promise.allSettled([lastAttempt.then(sendLatestDevice)]);
  };
}
