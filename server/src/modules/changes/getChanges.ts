import type { MemberContext } from '../../context.ts';
import { Prisma } from '../../generated/prisma/client.ts';
import {
  canViewVisit,
  DEVICE_HISTORY_DAYS,
  isDeskRole,
  OPEN_STATUSES,
} from '../../rules/visitRules.ts';
import { addMilliseconds, DAY_MS } from '../../time.ts';
import { formatSubscription } from '../billing/subscriptionRules.ts';
import { listMembers } from '../members/listMembers.ts';
import { countUnreadNotifications, listNotifications } from '../notifications/inbox.ts';
import { formatNotification } from '../notifications/templates.ts';
import type { ApiVisit } from '../visits/schemas.ts';
import { findVisitPage } from '../visits/visitPages.ts';
import { getVisibilityFilter, listEvents, listMessages } from '../visits/visitQueries.ts';
import { getDeskIncrement, getDeskSnapshot } from './getDeskChanges.ts';
import type { Changes, HistoryPage } from './schemas.ts';

const FEED_PAGE_SIZE = 500;

async function loadVisitRecords(context: MemberContext, visits: ApiVisit[]) {
  const [events, messages] = await Promise.all([
    listEvents(context, visits),
    listMessages(context, visits),
  ]);
  return { visits, events, messages };
}

async function loadReferenceData(context: MemberContext, where: { changeSeq?: Prisma.IntFilter }) {
  const { database } = context;
  const [members, departments, types, purposes] = await Promise.all([
    listMembers(context, { where }),
    database.department.findMany({ where }),
    database.visitorType.findMany({ where }),
    database.purpose.findMany({ where }),
  ]);
  return { members, departments, types, purposes };
}

function getHistoryStart({ services }: MemberContext): Date {
  return addMilliseconds(services.getCurrentTime(), -DEVICE_HISTORY_DAYS * DAY_MS);
}

function findFinishedVisits(context: MemberContext, cursor: string | undefined) {
  const condition = Prisma.sql`status <> ALL(${[...OPEN_STATUSES]}) AND "visitAt" >= ${getHistoryStart(context)}`;
  return findVisitPage(context, { condition, cursor, limit: FEED_PAGE_SIZE });
}

export async function getHistoryPage(context: MemberContext, cursor: string): Promise<HistoryPage> {
  const { items, nextCursor } = await findFinishedVisits(context, cursor);
  return { ...(await loadVisitRecords(context, items)), historyCursor: nextCursor };
}

/** Holds every open visit, so that a desk can work before the history has arrived. */
async function getSnapshot(context: MemberContext) {
  const openVisits = await context.database.visit.findMany({
    where: { status: { in: [...OPEN_STATUSES] }, ...getVisibilityFilter(context.actor) },
  });
  const finishedVisits = await findFinishedVisits(context, undefined);
  return {
    ...(await loadReferenceData(context, {})),
    ...(await loadVisitRecords(context, [...openVisits, ...finishedVisits.items])),
    historyCursor: finishedVisits.nextCursor,
    changeSeq: context.organization.changeSeq,
    removedVisitIds: [],
    notifications: (await listNotifications(context, {})).items,
    removedNotificationIds: [],
  };
}

async function getIncrement(context: MemberContext, since: number) {
  const { database, actor, organization } = context;
  const visitFilter = isDeskRole(actor.role)
    ? {}
    : { OR: [getVisibilityFilter(actor), { formerHostUserIds: { has: actor.userId } }] };

  // The page ends at a changeSeq, not a row count, because several rows can share one changeSeq.
  const lastVisit = await database.visit.findFirst({
    where: { ...visitFilter, changeSeq: { gt: since, lte: organization.changeSeq } },
    orderBy: { changeSeq: 'asc' },
    skip: FEED_PAGE_SIZE - 1,
    select: { changeSeq: true },
  });
  const changeSeq = lastVisit?.changeSeq ?? organization.changeSeq;
  const where = { changeSeq: { gt: since, lte: changeSeq } };

  const visits = await database.visit.findMany({ where: { ...visitFilter, ...where } });
  const notifications = await database.notification.findMany({
    where: { userId: actor.userId, ...where },
  });
  return {
    // Unbounded above, so that every row that a visit of this page names is included.
    ...(await loadReferenceData(context, { changeSeq: { gt: since } })),
    ...(await loadVisitRecords(
      context,
      visits.filter((visit) => canViewVisit(actor, visit)),
    )),
    historyCursor: null,
    changeSeq,
    removedVisitIds: visits.filter((visit) => !canViewVisit(actor, visit)).map(({ id }) => id),
    notifications: notifications.filter(({ deleted }) => !deleted).map(formatNotification),
    removedNotificationIds: notifications.filter(({ deleted }) => deleted).map(({ id }) => id),
  };
}

/**
 * `organization.changeSeq` was read before any row, and writes commit in changeSeq order, so every
 * change up to it is visible here and every later one is left for the next request.
 */
export async function getChanges(context: MemberContext, since: number): Promise<Changes> {
  const { actor, organization } = context;
  const reset = since === 0 || since > organization.changeSeq || since < actor.accessChangeSeq;
  const records = reset ? await getSnapshot(context) : await getIncrement(context, since);
  const serverTime = context.services.getCurrentTime();
  return {
    ...records,
    reset,
    hasMore: records.changeSeq < organization.changeSeq,
    serverTime,
    organization,
    subscription: formatSubscription(context.subscription, serverTime),
    unreadCount: await countUnreadNotifications(context),
    ...(isDeskRole(actor.role) && {
      desk: reset
        ? await getDeskSnapshot(context, getHistoryStart(context))
        : await getDeskIncrement(context, since),
    }),
  };
}
