import type { Mutation } from '../../shared/api/types';
import type { SqlConnection } from '../../shared/platform/sqlConnection';
import {
  deleteMutations,
  listMutations,
  listVisitMutations,
  updateMutation,
  type QueuedMutation,
} from '../database/mutationTable';
import { deletePhoto, listPhotos } from '../database/photoTables';
import { loadConfirmedVisits, reprojectVisits } from '../database/visitWrites';
import type { SyncContext } from './syncContext';

export function getVisitIds(queue: QueuedMutation[]): string[] {
  return queue.flatMap(({ mutation }) => mutation.visitId ?? []);
}

/** Deletes every queued mutation and photo of `visitIds`, with the visitor names that they hold. */
export async function deleteQueuedChanges(
  sql: SqlConnection,
  orgId: string,
  visitIds: string[],
): Promise<void> {
  if (visitIds.length === 0) return;
  await deleteMutations(sql, await listVisitMutations(sql, orgId, visitIds));
  for (const { id, visitId } of await listPhotos(sql, orgId)) {
    if (visitIds.includes(visitId)) await deletePhoto(sql, id);
  }
  await reprojectVisits(sql, orgId, visitIds);
}

/** Only a rejected mutation may be changed: a pending one may have reached the server already. */
async function changeRejectedMutation(
  context: SyncContext,
  orgId: string,
  position: number,
  performChange: (sql: SqlConnection, queued: QueuedMutation) => Promise<void>,
): Promise<void> {
  await context.database.write(async (sql) => {
    const queued = (await listMutations(sql, orgId)).find((entry) => entry.position === position);
    if (!queued?.rejection) return;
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

/** Deleting a `visit.create` also deletes the mutations and the photo that depend on it. */
export function deleteRejectedMutation(
  context: SyncContext,
  orgId: string,
  position: number,
): Promise<void> {
  return changeRejectedMutation(context, orgId, position, (sql, queued) =>
    queued.mutation.type === 'visit.create'
      ? deleteQueuedChanges(sql, orgId, [queued.mutation.visitId])
      : deleteMutations(sql, [queued]),
  );
}

/** Extends an erasure that the change feed delivered to the queues, which hold names and photos. */
export async function deleteAnonymizedChanges(context: SyncContext, orgId: string): Promise<void> {
  const visitIds = await context.database.read(async (sql) => {
    const queuedVisitIds = [
      ...getVisitIds(await listMutations(sql, orgId)),
      ...(await listPhotos(sql, orgId)).map(({ visitId }) => visitId),
    ];
    const confirmedVisits = await loadConfirmedVisits(sql, orgId, queuedVisitIds);
    return [...confirmedVisits].filter(([, { visit }]) => visit.anonymizedAt).map(([id]) => id);
  });
  if (visitIds.length === 0) return;
  await context.database.write((sql) => deleteQueuedChanges(sql, orgId, visitIds));
  context.onLocalChange(['Visits']);
}
