import type { Mutation } from '../../shared/api/types';
import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { isDependentOn } from '../database/mutationDependencies';
import {
  deleteMutations,
  getVisitIds,
  listRejectedMutations,
  listVisitMutations,
  updateMutation,
  type QueuedMutation,
} from '../database/mutationTable';
import { deleteVisitPhotos } from '../database/photoTables';
import { reprojectVisits } from '../database/visitWrites';
import type { SyncContext } from './syncContext';

/** Only a rejected mutation may be changed: a pending one may have reached the server already. */
async function changeRejectedMutation(
  context: SyncContext,
  orgId: string,
  position: number,
  performChange: (sql: SqlConnection, queued: QueuedMutation) => Promise<void>,
): Promise<void> {
  await context.database.write(async (sql) => {
    const queued = (await listRejectedMutations(sql, orgId)).find(
      (other) => other.position === position,
    );
    if (!queued) return;
    await performChange(sql, queued);
    await reprojectVisits(sql, orgId, getVisitIds([queued]));
  });
  context.onLocalChange(['Visits']);
}

/**
 * Queues a rejected mutation again, with `corrections` merged into its payload. It keeps its
 * position and timestamp, and gets a new id because the server stores each id's result.
 */
export function requeueMutation(
  context: SyncContext,
  orgId: string,
  position: number,
  corrections: Partial<Mutation['payload']> = {},
): Promise<void> {
  return changeRejectedMutation(context, orgId, position, (sql, queued) => {
    const mutation = {
      ...queued.mutation,
      id: context.services.createId(),
      payload: { ...queued.mutation.payload, ...corrections },
    } as Mutation;
    const visitorName =
      mutation.type === 'visit.create' ? mutation.payload.name : queued.visitorName;
    return updateMutation(sql, { ...queued, mutation, visitorName, rejection: null });
  });
}

/** Also deletes the mutations that depend on it and, for a `visit.create`, the photo. */
export function deleteRejectedMutation(
  context: SyncContext,
  orgId: string,
  position: number,
): Promise<void> {
  return changeRejectedMutation(context, orgId, position, async (sql, rejected) => {
    const visitIds = getVisitIds([rejected]);
    const dependents = (await listVisitMutations(sql, orgId, visitIds)).filter((queued) =>
      isDependentOn(queued, rejected),
    );
    await deleteMutations(sql, [rejected, ...dependents]);
    if (rejected.mutation.type === 'visit.create') await deleteVisitPhotos(sql, orgId, visitIds);
  });
}
