import { z } from 'zod';
import { createOrganizationContext, type MemberContext } from '../../context.ts';
import { defineJob } from '../../database/jobs.ts';
import { runLockedWrite, type OrganizationWrite } from '../../database/organizationWrite.ts';
import { consumeRateLimit, type RateLimitRule } from '../../database/rateLimit.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Visit } from '../../generated/prisma/client.ts';
import { MINUTE_MS } from '../../time.ts';
import { createChangeSet, saveChangeSet, type ChangeSet } from '../sync/changeSet.ts';
import { addNotificationsWithDelivery, createNotification } from './outbox.ts';

export const REMINDER_DELAY_MS = 2 * MINUTE_MS;
const DESK_REMINDER_LIMIT: RateLimitRule = {
  name: 'host_reminder',
  maxCount: 1,
  windowMs: MINUTE_MS,
};

async function saveReminder(
  write: OrganizationWrite,
  visit: Visit,
  hostUserId: string,
): Promise<ChangeSet> {
  const { orgId, changeSeq, now } = write;
  const changeSet = createChangeSet();
  const reminder = createNotification(
    { orgId, userId: hostUserId, visitId: visit.id, changeSeq, createdAt: now },
    {
      template: 'approval_reminder',
      occurredAt: (visit.waitingSince ?? now).toISOString(),
      visitorName: visit.name,
      company: visit.company ?? undefined,
    },
  );
  addNotificationsWithDelivery(changeSet, [reminder]);
  await saveChangeSet(write, changeSet);
  return changeSet;
}

/** The desk's reminder. The rate limit is per visit and host, whichever desk asks. */
export async function remindHost(context: MemberContext, visitId: string): Promise<void> {
  const changeSet = await runLockedWrite(context, async (write) => {
    const { transaction, now } = write;
    const visit = requireFound(
      await transaction.visit.findFirst({ where: { id: visitId } }),
      `visit ${visitId}`,
    );
    const { status, hostUserId, statusChangedBy } = visit;
    if (status !== 'pending_approval' || hostUserId === null) {
      throw new ApiError(
        'INVALID_TRANSITION',
        `a reminder requires status pending_approval, not ${status}`,
        { actorId: statusChangedBy },
      );
    }
    await consumeRateLimit(transaction, DESK_REMINDER_LIMIT, `${visitId}:${hostUserId}`, now);
    return saveReminder(write, visit, hostUserId);
  });
  context.realtime.publishChangeSet(changeSet);
}

/** Returns the visit if `notificationId` is its host's latest request and is unanswered. */
async function findUnansweredVisit(
  { transaction }: OrganizationWrite,
  { visitId, userId, notificationId }: Record<'visitId' | 'userId' | 'notificationId', string>,
): Promise<Visit | null> {
  const latestRequest = await transaction.notification.findFirst({
    where: { visitId, userId, kind: 'approval_needed' },
    orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
  });
  if (latestRequest?.id !== notificationId) return null;
  return transaction.visit.findFirst({
    where: { id: visitId, status: 'pending_approval', hostUserId: userId },
  });
}

export const reminderJob = defineJob({
  name: 'remind_host',
  payloadSchema: z.object({
    orgId: z.string(),
    visitId: z.string(),
    userId: z.string(),
    notificationId: z.string(),
  }),
  async run(appContext, payload) {
    const context = createOrganizationContext(appContext, payload.orgId);
    const changeSet = await runLockedWrite(context, async (write) => {
      const visit = await findUnansweredVisit(write, payload);
      return visit && saveReminder(write, visit, payload.userId);
    });
    if (changeSet) context.realtime.publishChangeSet(changeSet);
  },
});
