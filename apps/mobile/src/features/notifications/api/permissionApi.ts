import type { NotificationPermission } from '@/platform/pushGateway';
import type { Services } from '@/platform/services';
import { api } from '@/state';

/** A thunk, since RTK Query types the services that it passes to `queryFn` as unknown. */
function readPermission(
  _: unknown,
  __: unknown,
  services: Services,
): Promise<NotificationPermission> {
  return services.pushGateway.getPermission();
}

const permissionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPermission: build.query<NotificationPermission, void>({
      queryFn: async (_, { dispatch }) => ({ data: await dispatch(readPermission) }),
    }),
  }),
});

export const { useGetPermissionQuery } = permissionApi;
