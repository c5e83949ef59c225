import { randomUUID } from 'node:crypto';
import type { Notification } from '../../generated/prisma/client.ts';
import type { Batch, ChangeSet } from '../sync/batch.ts';
import { getTemplateForMember, type VisitChange } from './recipients.ts';
import type { NotificationContent, NotificationTemplate } from './schemas.ts';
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

function buildContent(
  batch: Batch,
  { visit, event, message }: VisitChange,
  template: NotificationTemplate,
): NotificationContent {
  const occurredAt = (event?.at ?? message?.at ?? batch.now).toISOString();
  if (template === 'department_arrival') {
    return {
      template,
      occurredAt,
      departmentName: batch.departments.get(visit.departmentId)?.name,
    };
  }
  return {
    template,
    occurredAt,
    visitorName: visit.name,
    company: visit.company ?? undefined,
    actorName: batch.actor.displayName,
    text: message?.body ?? event?.reason ?? undefined,
  };
}

/** Adds `notifications` of one organization to `changeSet`, with their push and email delivery. */
export function addNotificationsWithDelivery(
  changeSet: ChangeSet,
  notifications: Notification[],
): void {
  changeSet.notifications.push(...notifications);
}

/** Adds to `changeSet` the notifications that `change` causes. */
export function addNotifications(batch: Batch, changeSet: ChangeSet, change: VisitChange): void {
  const { orgId, id, changeSeq } = change.visit;
  const notifications = [...batch.members.values()].flatMap((member) => {
    const template = getTemplateForMember(batch, change, member);
    if (!template) return [];
    const visitId = template === 'department_arrival' ? null : id;
    const fields = { orgId, userId: member.userId, visitId, changeSeq, createdAt: batch.now };
    return createNotification(fields, buildContent(batch, change, template));
  });
  addNotificationsWithDelivery(changeSet, notifications);
}
