import { z } from 'zod';
import type { OrganizationContext } from '../../context.ts';
import { forEachOrganization } from '../../database/forEachOrganization.ts';
import { defineJob } from '../../database/jobs.ts';
import { runOrganizationWrite } from '../../database/organizationWrite.ts';
import type { Prisma } from '../../generated/prisma/client.ts';
import { OPEN_STATUSES, SYSTEM_ACTOR_ID } from '../../rules/visitRules.ts';
import { addMilliseconds, DAY_MS } from '../../time.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { anonymizeVisits } from './anonymizeVisits.ts';

/** Bounds how long one transaction holds the organization's lock. */
const BATCH_SIZE = 500;

function buildExpiredVisitFilter(retentionDays: number, now: Date): Prisma.VisitWhereInput {
  const cutoff = addMilliseconds(now, -retentionDays * DAY_MS);
  return {
    anonymizedAt: null,
    status: { notIn: [...OPEN_STATUSES] },
    visitAt: { lt: cutoff },
    OR: [{ checkedOutAt: null }, { checkedOutAt: { lt: cutoff } }],
  };
}

export function countExpiredVisits(
  { database, services }: OrganizationContext,
  retentionDays: number,
): Promise<number> {
  return database.visit.count({
    where: buildExpiredVisitFilter(retentionDays, services.getCurrentTime()),
  });
}

/** Returns the number of anonymized visits. */
function anonymizeExpiredBatch(context: OrganizationContext): Promise<number> {
  return runOrganizationWrite(context, async (write) => {
    // Read under the lock, so that turning retention off stops a run between two batches.
    const { retentionDays } = write.organization;
    if (retentionDays === null) return 0;
    const visits = await write.transaction.visit.findMany({
      where: buildExpiredVisitFilter(retentionDays, write.now),
      orderBy: { visitAt: 'asc' },
      take: BATCH_SIZE,
    });
    if (visits.length === 0) return 0;
    await anonymizeVisits(write, visits);
    await recordAuditEntry(write, {
      actorId: SYSTEM_ACTOR_ID,
      action: 'erasure.retention',
      targetId: null,
      after: { visitCount: visits.length, retentionDays },
    });
    return visits.length;
  });
}

async function anonymizeExpiredVisits(context: OrganizationContext): Promise<void> {
  let anonymizedCount: number;
  do anonymizedCount = await anonymizeExpiredBatch(context);
  while (anonymizedCount === BATCH_SIZE);
}

export const retentionJob = defineJob({
  name: 'apply_retention',
  schedule: '40 3 * * *',
  payloadSchema: z.object({}),
  async run(context) {
    const organizations = await context.database.organization.findMany({
      where: { retentionDays: { not: null } },
    });
    const orgIds = organizations.map(({ id }) => id);
    await forEachOrganization(context, orgIds, anonymizeExpiredVisits);
  },
});
