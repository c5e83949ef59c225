import type { Batch, BatchMember } from '../sync/batch.ts';
import type { ChangeSet } from '../sync/changeSet.ts';
import { addNotificationsWithDelivery, createNotification } from './outbox.ts';
import type { NotificationContent } from './schemas.ts';

interface NotificationRequest extends Pick<NotificationContent, 'template' | 'occurredAt'> {
  changeSeq: number;
  isRecipient(member: BatchMember): boolean;
}

/** Notifies the recipients, except the actor, with a template that names no visitor. */
export function notifyMembers(
  { actor, members, organization, now }: Batch,
  changeSet: ChangeSet,
  { template, occurredAt, changeSeq, isRecipient }: NotificationRequest,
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
