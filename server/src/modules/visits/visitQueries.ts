import type { MemberContext } from '../../context.ts';
import { requireFound } from '../../errors.ts';
import type { Prisma, Visit } from '../../generated/prisma/client.ts';
import { isDeskRole, type Actor } from '../../rules/visitRules.ts';

/** `canViewVisit` as a query filter. */
export function getVisibilityFilter({ role, userId }: Actor): Prisma.VisitWhereInput {
  return isDeskRole(role) ? {} : { OR: [{ hostUserId: userId }, { createdBy: userId }] };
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
