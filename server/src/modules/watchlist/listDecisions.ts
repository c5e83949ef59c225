import type { MemberContext } from '../../context.ts';
import { createPage, getCursorFilter, PAGE_SIZE } from '../../database/pagination.ts';

/** Newest first. */
export async function listDecisions({ database }: MemberContext, cursor: string | undefined) {
  const decisions = await database.watchlistDecision.findMany({
    where: getCursorFilter('at', cursor),
    orderBy: [{ at: 'desc' }, { id: 'desc' }],
    take: PAGE_SIZE + 1,
  });
  const visits = await database.visit.findMany({
    where: { id: { in: decisions.map(({ visitId }) => visitId) }, anonymizedAt: null },
    select: { id: true, name: true },
  });
  const namesByVisitId = new Map(visits.map(({ id, name }) => [id, name]));
  const rows = decisions.map((decision) => ({
    ...decision,
    visitorName: namesByVisitId.get(decision.visitId) ?? null,
  }));
  return createPage(rows, PAGE_SIZE, ({ at }) => at);
}
