import type { Notification } from '../../../shared/api/types';
import { groupBy } from '../../../shared/utils/collections';
import { getLocalDate } from '../../../shared/utils/time';

export interface NotificationListItem {
  id: string;
  notification: Notification;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

/** `notifications` must be sorted by `createdAt`. */
export function buildListItems(
  notifications: Notification[],
  timezone: string,
): NotificationListItem[] {
  const days = groupBy(notifications, ({ createdAt }) => getLocalDate(createdAt, timezone));
  return [...days.values()].flatMap((day) =>
    day.map((notification, index) => ({
      id: notification.id,
      notification,
      isFirstOfDay: index === 0,
      isLastOfDay: index === day.length - 1,
    })),
  );
}
