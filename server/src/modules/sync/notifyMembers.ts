import {
  addNotificationsWithDelivery,
  createNotification,
} from '../notifications/addNotifications.ts';
import type { NotificationContent } from '../notifications/schemas.ts';
import type { Batch, BatchMember, ChangeSet } from './batch.ts';

interface Announcement extends Pick<NotificationContent, 'template' | 'occurredAt'> {
  changeSeq: number;
  isRecipient(member: BatchMember): boolean;
}

/** Notifies the recipients, except the actor, of something that names no visitor. */
export function notifyMembers(
  { actor, members, organization, now }: Batch,
  changeSet: ChangeSet,
  { template, occurredAt, changeSeq, isRecipient }: Announcement,
): void {
  const notifications = [...members.values()]
    .filter((member) => member.active && member.userId !== actor.userId && isRecipient(member))
    .map(({ userId }) =>
      createNotification(
        { orgId: organization.id, userId, visitId: null, createdAt: now, changeSeq },
        { template, occurredAt, actorName: actor.displayName },
      ),
    );
  addNotificationsWithDelivery(changeSet, notifications);
}
