import type { MemberContext } from '../../context.ts';
import { createPage, getCursorFilter, PAGE_SIZE } from '../../database/pagination.ts';
import { formatNotification } from './templates.ts';

export function getInboxFilter({ actor }: MemberContext) {
  return { userId: actor.userId, deleted: false };
}

export async function listNotifications(context: MemberContext, query: { cursor?: string }) {
  const notifications = await context.database.notification.findMany({
    where: { ...getInboxFilter(context), ...getCursorFilter('createdAt', query.cursor) },
    orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
    take: PAGE_SIZE + 1,
  });
  return createPage(notifications.map(formatNotification), PAGE_SIZE, ({ createdAt }) => createdAt);
}

export function countUnreadNotifications(context: MemberContext): Promise<number> {
  return context.database.notification.count({
    where: { ...getInboxFilter(context), read: false },
  });
}
