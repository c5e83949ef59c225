import type { MemberContext } from '../../context.ts';
import { createPage, decodeCursor, PAGE_SIZE } from '../../database/pagination.ts';
import { Prisma } from '../../generated/prisma/client.ts';
import { getSearchTerms } from '../../rules/searchRules.ts';
import { getVisitAt, isDeskRole } from '../../rules/visitRules.ts';
import { getLocalDayEnd, getLocalDayStart } from '../../time.ts';
import { visitSchema, type ApiVisit, type VisitFilter } from './schemas.ts';

/** Exactly the fields of `visitSchema`, so that a row is safe to send as it is. */
const API_COLUMNS = Prisma.raw(
  Object.keys(visitSchema.shape)
    .map((field) => `"${field}"`)
    .join(', '),
);

export interface VisitSelection extends VisitFilter {
  /** A further condition on the table `visits`. */
  condition?: Prisma.Sql;
}

interface PageRequest extends VisitSelection {
  cursor?: string;
  limit?: number;
}

function buildSearchCondition(search: string): Prisma.Sql {
  const conditions = getSearchTerms(search).map(
    (term) => Prisma.sql`"searchKey" LIKE ${`%${term}%`}`,
  );
  return conditions.length > 0 ? Prisma.join(conditions, ' AND ') : Prisma.sql`false`;
}

/** Limits `selection` to the organization, and to the visits that the actor may see. */
function buildWhereSql(
  { orgId, actor, organization: { timezone } }: MemberContext,
  selection: VisitSelection,
): Prisma.Sql {
  const { from, to, status, departmentId, search, condition } = selection;
  const conditions = [
    Prisma.sql`"orgId" = ${orgId}`,
    !isDeskRole(actor.role) &&
      Prisma.sql`("hostUserId" = ${actor.userId} OR "createdBy" = ${actor.userId})`,
    status && Prisma.sql`status = ${status}`,
    departmentId && Prisma.sql`"departmentId" = ${departmentId}`,
    from && Prisma.sql`"visitAt" >= ${getLocalDayStart(from, timezone)}`,
    to && Prisma.sql`"visitAt" < ${getLocalDayEnd(to, timezone)}`,
    search?.trim() && buildSearchCondition(search),
    condition && Prisma.sql`(${condition})`,
  ];
  return Prisma.join(conditions.filter(Boolean), ' AND ');
}

/** One page of visits, newest first. It reads through pg, which maps rows faster than Prisma. */
export async function findVisitPage(
  context: MemberContext,
  { cursor, limit = PAGE_SIZE, ...selection }: PageRequest,
) {
  const position = cursor === undefined ? null : decodeCursor(cursor);
  // Words that are each common may never occur together, and the planner would then walk the whole
  // visitAt index. OFFSET 0 makes it find the matches in the trigram index before it sorts them.
  const hasSeveralTerms = getSearchTerms(selection.search ?? '').length > 1;
  const query = Prisma.sql`
    SELECT ${API_COLUMNS} FROM (
      SELECT * FROM visits WHERE ${buildWhereSql(context, selection)}
      ${position ? Prisma.sql`AND ("visitAt", id) < (${position.instant}, ${position.id})` : Prisma.empty}
      ${hasSeveralTerms ? Prisma.sql`OFFSET 0` : Prisma.empty}
    ) AS matches
    ORDER BY "visitAt" DESC, id DESC LIMIT ${limit + 1}`;
  const { rows } = await context.pool.query<ApiVisit>(query.text, query.values);
  return createPage(rows, limit, getVisitAt);
}

export async function countVisits(
  context: MemberContext,
  selection: VisitSelection,
): Promise<number> {
  const query = Prisma.sql`SELECT count(*) FROM visits WHERE ${buildWhereSql(context, selection)}`;
  const { rows } = await context.pool.query<{ count: string }>(query.text, query.values);
  return Number(rows[0]?.count);
}
