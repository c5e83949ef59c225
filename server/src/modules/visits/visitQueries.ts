import type { MemberContext } from '../../context.ts';
import { createPage, getCursorFilter } from '../../database/pagination.ts';
import { requireFound } from '../../errors.ts';
import type { Prisma, Visit } from '../../generated/prisma/client.ts';
import { getSearchTerms } from '../../rules/searchRules.ts';
import { isDeskRole, type Actor } from '../../rules/visitRules.ts';
import { addDays, getLocalHourStart } from '../../time.ts';
import type { VisitFilter } from './schemas.ts';

/** `canViewVisit` as a query filter. */
export function getVisibilityFilter({ role, userId }: Actor): Prisma.VisitWhereInput {
  return isDeskRole(role) ? {} : { OR: [{ hostUserId: userId }, { createdBy: userId }] };
}

function getSearchFilter(search: string): Prisma.VisitWhereInput {
  const terms = getSearchTerms(search);
  return terms.length === 0
    ? { id: { in: [] } }
    : { AND: terms.map((term) => ({ searchKey: { contains: term } })) };
}

export function buildVisitFilter(
  { organization }: MemberContext,
  filter: VisitFilter,
): Prisma.VisitWhereInput {
  const { from, to, status, departmentId, search } = filter;
  return {
    ...(status && { status }),
    ...(departmentId && { departmentId }),
    ...(search?.trim() && getSearchFilter(search)),
    visitAt: {
      ...(from && { gte: getLocalHourStart(from, 0, organization.timezone) }),
      ...(to && { lt: getLocalHourStart(addDays(to, 1), 0, organization.timezone) }),
    },
  };
}

/** One page of the visits that match `filter` and that the actor may see, newest first. */
export async function findVisitPage(
  context: MemberContext,
  filter: Prisma.VisitWhereInput,
  cursor: string | undefined,
  pageSize: number,
) {
  const visits = await context.database.visit.findMany({
    where: {
      AND: [getVisibilityFilter(context.actor), filter, getCursorFilter('visitAt', cursor)],
    },
    orderBy: [{ visitAt: 'desc' }, { id: 'desc' }],
    take: pageSize + 1,
  });
  return createPage(visits, pageSize, (visit) => visit.visitAt);
}

export async function getVisit(context: MemberContext, visitId: string): Promise<Visit> {
  const visit = await context.database.visit.findFirst({
    where: { id: visitId, ...getVisibilityFilter(context.actor) },
  });
  return requireFound(visit, `visit ${visitId}`);
}

export async function listEvents(context: MemberContext, visits: { id: string }[]) {
  if (visits.length === 0) return [];
  return context.database.visitEvent.findMany({
    where: { visitId: { in: visits.map(({ id }) => id) } },
    orderBy: { changeSeq: 'asc' },
  });
}

export async function listMessages(context: MemberContext, visits: { id: string }[]) {
  if (visits.length === 0) return [];
  return context.database.message.findMany({
    where: { visitId: { in: visits.map(({ id }) => id) } },
    orderBy: [{ at: 'asc' }, { id: 'asc' }],
  });
}
