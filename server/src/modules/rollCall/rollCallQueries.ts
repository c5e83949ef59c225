import type { MemberContext } from '../../context.ts';
import type { ScopedTransaction } from '../../database/client.ts';
import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import { createPage, getCursorFilter, PAGE_SIZE } from '../../database/pagination.ts';
import { requireFound } from '../../errors.ts';
import type { Prisma } from '../../generated/prisma/client.ts';
import type { RollCallChange } from '../../rules/rollCallRules.ts';
import { marksSchema, type FormattedRollCall } from './schemas.ts';

/** Newest first. */
export async function findRollCalls(
  database: ScopedTransaction,
  where: Prisma.RollCallWhereInput,
  take?: number,
): Promise<FormattedRollCall[]> {
  const rows = await database.rollCall.findMany({
    where,
    orderBy: [{ startedAt: 'desc' }, { id: 'desc' }],
    ...(take !== undefined && { take }),
  });
  return rows.map((row) => ({
    ...row,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    marks: marksSchema.parse(row.marks),
  }));
}

export async function listRollCalls({ database }: MemberContext, cursor: string | undefined) {
  const rows = await findRollCalls(database, getCursorFilter('startedAt', cursor), PAGE_SIZE + 1);
  return createPage(rows, PAGE_SIZE, ({ startedAt }) => new Date(startedAt));
}

export async function getRollCallReport({ database }: MemberContext, id: string) {
  const [row] = await findRollCalls(database, { OR: [{ id }, { mergedIds: { has: id } }] });
  const rollCall = requireFound(row, `roll call ${id}`);
  return {
    rollCall,
    visits: await database.visit.findMany({ where: { id: { in: rollCall.visitIds } } }),
  };
}

/** Reads the roll calls that `changes` name or can merge into. No change means no query. */
export async function loadRollCalls(
  { transaction }: OrganizationWrite,
  changes: RollCallChange[],
): Promise<FormattedRollCall[]> {
  const [earliestTimestamp] = changes.map(({ timestamp }) => timestamp).sort();
  if (earliestTimestamp === undefined) return [];
  const ids = changes.map(({ payload }) => payload.rollCallId);
  return findRollCalls(transaction, {
    OR: [
      { id: { in: ids } },
      { mergedIds: { hasSome: ids } },
      { endedAt: null },
      { endedAt: { gte: earliestTimestamp } },
    ],
  });
}
