import { randomUUID } from 'node:crypto';
import type { Notification } from '../../generated/prisma/client.ts';
import type { ChangeSet } from '../sync/changeSet.ts';
import { deliveryFanOutJob, deliveryJob } from './deliveryJobs.ts';
import type { NotificationContent } from './schemas.ts';
import { TEMPLATES } from './templates.ts';

export function createNotification(
  fields: Pick<Notification, 'orgId' | 'userId' | 'visitId' | 'createdAt' | 'changeSeq'>,
  content: NotificationContent,
): Notification {
  return {
    ...fields,
    id: randomUUID(),
    kind: TEMPLATES[content.template].kind,
    content,
    read: false,
    deleted: false,
  };
}

/**
 * Adds `notifications` to `changeSet`, with one job for their push and email delivery. They must
 * share one organization and be about `visitId`, or about no visit.
 */
export function addNotificationsWithDelivery(
  changeSet: ChangeSet,
  notifications: Notification[],
  visitId = notifications[0]?.visitId ?? null,
): void {
  const [firstNotification] = notifications;
  if (!firstNotification) return;
  const source = { orgId: firstNotification.orgId, visitId };
  changeSet.notifications.push(...notifications);
  changeSet.jobs.push(
    notifications.length === 1
      ? deliveryJob.createRequest({ ...source, notificationId: firstNotification.id })
      : deliveryFanOutJob.createRequest({
          ...source,
          notificationIds: notifications.map(({ id }) => id),
        }),
  );
}
