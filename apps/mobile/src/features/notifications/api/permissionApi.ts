import type { NotificationPermission } from '@/platform/pushGateway';
import type { Services } from '@/platform/services';
import { api } from '@/state';

const permissionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPermission: build.query<NotificationPermission, void>({
      queryFn: async (_, { extra }) => {
        // RTK Query types the store's extra thunk argument as unknown.
        const { pushGateway } = extra as Services;
        return { data: await pushGateway.getPermission() };
      },
    }),
  }),
});

export const { useGetPermissionQuery } = permissionApi;
