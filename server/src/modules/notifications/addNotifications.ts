import { addMilliseconds } from '../../time.ts';
import type { Batch } from '../sync/batch.ts';
import type { ChangeSet } from '../sync/changeSet.ts';
import { formerHostJob } from './formerHostJob.ts';
import { addNotificationsWithDelivery, createNotification } from './outbox.ts';
import { getTemplateForMember, type VisitChange } from './recipients.ts';
import { REMINDER_DELAY_MS, reminderJob } from './reminders.ts';
import type { NotificationContent, NotificationTemplate } from './schemas.ts';

function buildContent(
  batch: Batch,
  { visit, event, message }: VisitChange,
  template: NotificationTemplate,
): NotificationContent {
  const arrivedAt = template === 'approval_needed' ? visit.waitingSince : null;
  const occurredAt = (arrivedAt ?? event?.at ?? message?.at ?? batch.now).toISOString();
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

/** Adds to `changeSet` the notifications that `change` causes, and the jobs that follow them. */
export function addNotifications(batch: Batch, changeSet: ChangeSet, change: VisitChange): void {
  const { orgId, id: visitId, changeSeq, formerHostUserIds } = change.visit;
  const notifications = [...batch.members.values()].flatMap((member) => {
    const template = getTemplateForMember(batch, change, member);
    if (!template) return [];
    const fields = { orgId, userId: member.userId, changeSeq, createdAt: batch.now };
    return createNotification(
      { ...fields, visitId: template === 'department_arrival' ? null : visitId },
      buildContent(batch, change, template),
    );
  });
  addNotificationsWithDelivery(changeSet, notifications, visitId);

  const approvalRequest = notifications.find(({ kind }) => kind === 'approval_needed');
  if (approvalRequest) {
    const { userId, id: notificationId } = approvalRequest;
    const runAt = addMilliseconds(batch.now, REMINDER_DELAY_MS);
    changeSet.jobs.push(
      reminderJob.createRequest({ orgId, visitId, userId, notificationId }, runAt),
    );
  }
  if (change.event?.changedFields.includes('hostUserId') && formerHostUserIds.length > 0)
    changeSet.jobs.push(formerHostJob.createRequest({ orgId, visitId }));
}
