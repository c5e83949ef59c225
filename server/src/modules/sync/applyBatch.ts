import type { MemberContext } from '../../context.ts';
import { runLockedWrite } from '../../database/organizationWrite.ts';
import type { Visit } from '../../generated/prisma/client.ts';
import { markApprovalRequestsRead } from '../notifications/markApprovalRequestsRead.ts';
import type { FormattedRollCall } from '../rollCall/schemas.ts';
import { applyMutation } from './applyMutation.ts';
import { createChangeSet, saveChangeSet, type ChangeSet } from './changeSet.ts';
import { loadBatch } from './loadBatch.ts';
import type { Mutation, MutationResult } from './schemas.ts';

interface BatchOutcome {
  resultsById: Map<string, MutationResult>;
  /** Every record that the batch loaded or changed, whoever may see it. */
  visits: Visit[];
  rollCalls: FormattedRollCall[];
  changeSet: ChangeSet;
}

/**
 * Applies `mutations` in order, in one transaction. A mutation whose id was seen before returns
 * its first result and has no further effect.
 */
export async function applyBatch(
  context: MemberContext,
  deviceId: string | null,
  mutations: Mutation[],
): Promise<BatchOutcome> {
  const changeSet = createChangeSet();
  if (mutations.length === 0)
    return { resultsById: new Map(), visits: [], rollCalls: [], changeSet };

  const batch = await runLockedWrite(
    context,
    async (write) => {
      const batch = await loadBatch(context, write, deviceId, mutations);
      for (const [index, mutation] of mutations.entries()) {
        if (batch.storedResults.has(mutation.id)) continue;
        const result = applyMutation(batch, changeSet, mutation, write.changeSeq + index);
        batch.storedResults.set(mutation.id, result);
        changeSet.results.push(result);
      }
      await saveChangeSet(write, changeSet);
      await markApprovalRequestsRead(write, changeSet);
      return batch;
    },
    mutations.length,
  );
  context.realtime.publishChangeSet(changeSet);
  if (changeSet.rollCalls.size > 0) context.realtime.publishDeskChange(context.orgId);
  return {
    resultsById: batch.storedResults,
    visits: [...batch.visits.values()],
    rollCalls: [...batch.rollCalls.values()],
    changeSet,
  };
}
