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

/** Adds to `changeSet` the notifications that `change` causes. */
export function addNotifications(batch: Batch, changeSet: ChangeSet, change: VisitChange): void {
  const { orgId, id, changeSeq } = change.visit;
  for (const member of batch.members.values()) {
    const template = getTemplateForMember(batch, change, member);
    if (!template) continue;
    const visitId = template === 'department_arrival' ? null : id;
    const fields = { orgId, userId: member.userId, visitId, changeSeq, createdAt: batch.now };
    changeSet.notifications.push(createNotification(fields, buildContent(batch, change, template)));
  }
}
