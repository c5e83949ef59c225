import type { MemberContext } from '../../context.ts';
import { runLockedWrite } from '../../database/organizationWrite.ts';
import { createPage, getCursorFilter, PAGE_SIZE } from '../../database/pagination.ts';
import { ApiError } from '../../errors.ts';
import {
  NOTIFICATION_FILTER_CRITERIA,
  type NotificationFilter,
} from '../../rules/notificationRules.ts';
import type { Actor } from '../../rules/visitRules.ts';
import { formatNotification } from './templates.ts';

type InboxContext = Pick<MemberContext, 'database'> & { actor: Actor };
type NotificationChanges = { read: boolean } | { deleted: true };

function getInboxFilter({ actor }: InboxContext) {
  return { userId: actor.userId, deleted: false };
}

export async function listNotifications(
  context: InboxContext,
  { filter = 'all', cursor }: { filter?: NotificationFilter; cursor?: string },
) {
  const { read, kinds } = NOTIFICATION_FILTER_CRITERIA[filter];
  const notifications = await context.database.notification.findMany({
    where: {
      ...getInboxFilter(context),
      ...getCursorFilter('createdAt', cursor),
      ...(read !== undefined && { read }),
      ...(kinds && { kind: { in: kinds } }),
    },
    orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
    take: PAGE_SIZE + 1,
  });
  return createPage(notifications.map(formatNotification), PAGE_SIZE, ({ createdAt }) => createdAt);
}

export function countUnreadNotifications(context: InboxContext): Promise<number> {
  return context.database.notification.count({
    where: { ...getInboxFilter(context), read: false },
  });
}

/** Returns the row count, after telling the member's other devices to read `/changes`. */
async function updateInbox(
  context: MemberContext,
  where: { id: string } | { read: false },
  changes: NotificationChanges,
): Promise<number> {
  const { count } = await runLockedWrite(context, ({ transaction, changeSeq }) =>
    transaction.notification.updateMany({
      where: { ...getInboxFilter(context), ...where },
      data: { ...changes, changeSeq },
    }),
  );
  if (count > 0) context.realtime.publishMemberChange(context.orgId, context.actor.userId);
  return count;
}

export async function updateNotification(
  context: MemberContext,
  id: string,
  changes: NotificationChanges,
): Promise<void> {
  const rowCount = await updateInbox(context, { id }, changes);
  if (rowCount === 0) throw new ApiError('NOT_FOUND', `notification ${id} does not exist`);
}

export async function markAllNotificationsRead(context: MemberContext): Promise<void> {
  await updateInbox(context, { read: false }, { read: true });
}
