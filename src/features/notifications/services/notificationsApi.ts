import type { Notification } from '../../../shared/api/types';
import { listRecords } from '../../../store/database/recordTable';
import { localApi } from '../../../store/localApi';

export const { useListLocalNotificationsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listLocalNotifications: build.query<Notification[], void>({
      query: () => async (sql, orgId) =>
        (await listRecords(sql, orgId, 'notification')).sort(
          (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
        ),
      providesTags: ['Notifications'],
    }),
  }),
});
