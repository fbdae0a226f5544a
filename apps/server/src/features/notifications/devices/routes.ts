import { createRoute } from '@hono/zod-openapi';
import {
  deviceParamsSchema,
  deviceRequestSchema,
  deviceResponseSchema,
} from '@parciometro/contract';
import { runTransaction, type Database } from '../../../shared/database';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
  type Router,
} from '../../../shared/http/router';
import { deleteDevice, saveDevice } from './repository';

const registerDeviceRoute = createRoute({
  method: 'put',
  path: '/devices/{installationId}',
  summary: 'Register a device for the goal alerts of its followed teams',
  request: { params: deviceParamsSchema, body: describeJsonBody(deviceRequestSchema) },
  responses: describeJsonResponses(deviceResponseSchema),
});

const unregisterDeviceRoute = createRoute({
  method: 'delete',
  path: '/devices/{installationId}',
  summary: "Delete a device's registration, if it has one",
  request: { params: deviceParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function createDevicesRouter(database: Database, isPushEnabled: boolean): Router {
  const router = createRouter();

  router.openapi(registerDeviceRoute, async (context) => {
    const { installationId } = context.req.valid('param');
    const device = context.req.valid('json');
    await runTransaction(database, (client) => saveDevice(client, installationId, device));
    return context.json({ isPushEnabled }, 200);
  });

  router.openapi(unregisterDeviceRoute, async (context) => {
    const { installationId } = context.req.valid('param');
    await runTransaction(database, (client) => deleteDevice(client, installationId));
    return context.body(null, 204);
  });

  return router;
}
