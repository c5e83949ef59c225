import type { NotificationFilter } from '../../../shared/api/generated/notificationRules';
import type { paths } from '../../../shared/api/generated/schema';
import type { Notification } from '../../../shared/api/types';
import { listRecords } from '../../../store/database/recordTable';
import { localApi } from '../../../store/localApi';
import { serverApi } from '../../../store/serverApi';

type NotificationPage =
  paths['/orgs/{orgId}/notifications']['get']['responses'][200]['content']['application/json'];

export const { useListLocalNotificationsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listLocalNotifications: build.query<Notification[], void>({
      query: () => (sql, orgId) => listRecords(sql, orgId, 'notification'),
      providesTags: ['Notifications'],
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useSetNotificationReadMutation,
  useDeleteNotificationMutation,
  useMarkAllNotificationsReadMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<NotificationPage, NotificationFilter, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ nextCursor }) => nextCursor,
      },
      query: ({ queryArg: filter, pageParam }) => ({
        url: 'notifications',
        params: { filter, cursor: pageParam ?? undefined },
      }),
      // A page that is out of view is not refreshed, and would bring back deleted rows.
      keepUnusedDataFor: 0,
    }),
    setNotificationRead: build.mutation<void, Pick<Notification, 'id' | 'read'>>({
      query: ({ id, read }) => ({ method: 'PATCH', url: `notifications/${id}`, data: { read } }),
    }),
    deleteNotification: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `notifications/${id}`, data: {} }),
    }),
    markAllNotificationsRead: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: 'notifications/mark-all-read', data: {} }),
    }),
  }),
});
