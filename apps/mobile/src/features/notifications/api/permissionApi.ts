import type { NotificationPermission } from '@/platform/pushGateway';
import { api, type AppThunk } from '@/state';

const readPermission: AppThunk<Promise<NotificationPermission>> = (_, __, { pushGateway }) =>
  pushGateway.getPermission();

const permissionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPermission: build.query<NotificationPermission, void>({
      queryFn: async (_, { dispatch }) => ({ data: await dispatch(readPermission) }),
    }),
  }),
});

export const { useGetPermissionQuery } = permissionApi;
