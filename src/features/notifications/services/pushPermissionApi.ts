import { getFailure } from '../../../shared/api/failures';
import type { PushPermission } from '../../../shared/platform/push';
import { localApi } from '../../../store/localApi';
import type { Runtime } from '../../../store/runtime';

export const { useGetPushPermissionQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getPushPermission: build.query<PushPermission, void>({
      async queryFn(_argument, { extra }) {
        try {
          return { data: await (extra as Runtime).services.push.getPermission() };
        } catch (error) {
          return { error: getFailure(error) };
        }
      },
    }),
  }),
});
