import {
  deviceParamsSchema,
  deviceRequestSchema,
  deviceResponseSchema,
  type DeviceRequest,
  type DeviceResponse,
} from '@parciometro/contract';
import type { FakeServer } from '../createFakeServer';

/** Returns the registered devices by installation id. */
export function serveDevices(
  server: FakeServer,
  response: DeviceResponse = { isPushEnabled: true },
): Map<string, DeviceRequest> {
  const devices = new Map<string, DeviceRequest>();
  server.route('PUT /devices/:installationId', deviceResponseSchema, async ({ req }) => {
    const { installationId } = deviceParamsSchema.parse(req.param());
    devices.set(installationId, deviceRequestSchema.parse(await req.json()));
    return response;
  });
  server.route('DELETE /devices/:installationId', null, ({ req }) =>
    devices.delete(deviceParamsSchema.parse(req.param()).installationId),
  );
  return devices;
}
