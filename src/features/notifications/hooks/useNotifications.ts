import { useEffect, useEffectEvent, useMemo } from 'react';
import {
  NOTIFICATION_FILTER_CRITERIA,
  type NotificationFilter,
} from '../../../shared/api/generated/notificationRules';
import type { Notification } from '../../../shared/api/types';
import { mergeById } from '../../../shared/utils/collections';
import {
  useListLocalNotificationsQuery,
  useListNotificationsInfiniteQuery,
} from '../services/notificationsApi';

function matchesFilter(notification: Notification, filter: NotificationFilter): boolean {
  const { read = notification.read, kinds } = NOTIFICATION_FILTER_CRITERIA[filter];
  return notification.read === read && (kinds?.includes(notification.kind) ?? true);
}

/** The server's order: by `createdAt` and then by `id`, both descending. */
function compareNotifications(first: Notification, second: Notification): number {
  const difference = Date.parse(second.createdAt) - Date.parse(first.createdAt);
  return difference || (first.id < second.id ? 1 : -1);
}

/** The device's notifications, extended with the older ones that only the server holds. */
export function useNotifications(filter: NotificationFilter, isOffline: boolean) {
  const localQuery = useListLocalNotificationsQuery();
  const serverQuery = useListNotificationsInfiniteQuery(filter, { skip: isOffline });
  const localRows = localQuery.data;
  const serverPages = serverQuery.currentData?.pages;

  // The change feed refreshes the local query whenever any notification changes, on any device.
  const refetchServerPages = useEffectEvent(() => {
    if (!serverQuery.isUninitialized) void serverQuery.refetch();
  });
  useEffect(() => refetchServerPages(), [localQuery.fulfilledTimeStamp]);

  const notifications = useMemo(
    () =>
      localRows &&
      mergeById(serverPages?.flatMap(({ items }) => items) ?? [], localRows)
        .filter((notification) => matchesFilter(notification, filter))
        .sort(compareNotifications),
    [localRows, serverPages, filter],
  );
  const isFirstPageLoading = serverQuery.isFetching && !serverPages;

  return {
    query: {
      data: isFirstPageLoading && notifications?.length === 0 ? undefined : notifications,
      error: localQuery.error,
      refetch: localQuery.refetch,
    },
    isLoadingOlder: serverQuery.isFetchingNextPage,
    hasOlderFailed: serverQuery.isError,
    retryOlder: () =>
      void (serverQuery.isFetchNextPageError ? serverQuery.fetchNextPage() : serverQuery.refetch()),
    loadOlder() {
      if (serverQuery.hasNextPage && !serverQuery.isError) void serverQuery.fetchNextPage();
    },
  };
}
