import type { OrganizationContext } from '../context.ts';
import { Prisma, type Organization } from '../generated/prisma/client.ts';
import type { ScopedTransaction } from './client.ts';
import { ORGANIZATION_COLUMNS } from './columns.ts';

export interface OrganizationWrite {
  orgId: string;
  transaction: ScopedTransaction;
  /** Read under the row lock, so its settings are current. */
  organization: Organization;
  /** Stamp every written row with it, so that `/changes` returns the row. */
  changeSeq: number;
  now: Date;
}

/**
 * Runs `performWrite` in a transaction that holds the organization's row lock. The lock makes
 * changeSeq order equal commit order, and serializes badge numbers and the last-admin check.
 *
 * Reserves `changeSeqCount` consecutive values, starting at `write.changeSeq`.
 */
export function runLockedWrite<Result>(
  context: OrganizationContext,
  performWrite: (write: OrganizationWrite) => Promise<Result>,
  changeSeqCount = 1,
): Promise<Result> {
  const { orgId } = context;
  return context.database.$transaction(async (transaction) => {
    const [organization] = await transaction.$queryRaw<[Organization]>`
      -- statement: lock_organization
      UPDATE organizations SET "changeSeq" = "changeSeq" + ${changeSeqCount} WHERE id = ${orgId}::uuid
      RETURNING ${Prisma.raw(ORGANIZATION_COLUMNS)}`;
    const changeSeq = organization.changeSeq - changeSeqCount + 1;
    return performWrite({
      orgId,
      transaction,
      organization,
      changeSeq,
      now: context.services.getCurrentTime(),
    });
  });
}

/** A locked write after which every connected member is told to read `/changes`. */
export async function runOrganizationWrite<Result>(
  context: OrganizationContext,
  performWrite: (write: OrganizationWrite) => Promise<Result>,
): Promise<Result> {
  const result = await runLockedWrite(context, performWrite);
  context.realtime.publishOrganizationChange(context.orgId);
  return result;
}
