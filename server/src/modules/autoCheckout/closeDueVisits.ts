import { randomUUID } from 'node:crypto';
import type { OrganizationContext } from '../../context.ts';
import { runLockedWrite } from '../../database/organizationWrite.ts';
import { SYSTEM_ACTOR_ID } from '../../rules/visitRules.ts';
import { createChangeSet, saveChangeSet } from '../sync/changeSet.ts';
import { createEvent, stampVisit } from '../sync/visitRows.ts';
import { findDueCutoff } from './cutoffs.ts';

/** Bounds how long the desks wait for the organization lock. */
const BATCH_SIZE = 200;

/** The visits are read under the lock, so a concurrent run finds them closed already. */
async function closeBatch(context: OrganizationContext): Promise<number> {
  const changeSet = createChangeSet();
  await runLockedWrite(
    context,
    async (write) => {
      const openVisits = await write.transaction.visit.findMany({
        where: { status: 'checked_in' },
        orderBy: { visitAt: 'asc' },
        take: BATCH_SIZE,
      });
      for (const [index, openVisit] of openVisits.entries()) {
        const cutoff = findDueCutoff(write.organization, openVisit.visitAt, write.now);
        if (!cutoff) break;
        const visit = stampVisit(
          {
            ...openVisit,
            status: 'checked_out',
            statusChangedBy: SYSTEM_ACTOR_ID,
            checkedOutAt: cutoff,
            autoCheckedOut: true,
          },
          write.now,
          write.changeSeq + index,
        );
        changeSet.visits.set(visit.id, visit);
        changeSet.events.push(
          createEvent(
            visit,
            {
              kind: 'status_change',
              action: 'check_out',
              fromStatus: 'checked_in',
              toStatus: 'checked_out',
            },
            { id: randomUUID(), actorId: SYSTEM_ACTOR_ID, at: cutoff },
          ),
        );
      }
      await saveChangeSet(write, changeSet);
    },
    BATCH_SIZE,
  );
  context.realtime.publishChangeSet(changeSet);
  return changeSet.visits.size;
}

/** Checks out every visit of the organization whose cutoff has passed. */
export async function closeDueVisits(context: OrganizationContext): Promise<void> {
  let closedCount: number;
  do closedCount = await closeBatch(context);
  while (closedCount === BATCH_SIZE);
}
