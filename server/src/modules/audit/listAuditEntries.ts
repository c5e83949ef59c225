import type { MemberContext } from '../../context.ts';
import { createPage, getCursorFilter, PAGE_SIZE } from '../../database/pagination.ts';
import { getLocalDayEnd, getLocalDayStart } from '../../time.ts';
import { auditValuesSchema, type AuditQuery } from './schemas.ts';

/** One page of entries, newest first. */
export async function listAuditEntries(
  { database, organization: { timezone } }: MemberContext,
  { subject, actorId, from, to, cursor }: AuditQuery,
) {
  const rows = await database.auditEntry.findMany({
    where: {
      ...(subject && { action: { startsWith: `${subject}.` } }),
      ...(actorId && { actorId }),
      at: {
        ...(from && { gte: getLocalDayStart(from, timezone) }),
        ...(to && { lt: getLocalDayEnd(to, timezone) }),
      },
      AND: getCursorFilter('at', cursor),
    },
    orderBy: [{ at: 'desc' }, { id: 'desc' }],
    take: PAGE_SIZE + 1,
  });
  const entries = rows.map((row) => ({
    ...row,
    before: auditValuesSchema.parse(row.before),
    after: auditValuesSchema.parse(row.after),
  }));
  return createPage(entries, PAGE_SIZE, (entry) => entry.at);
}
