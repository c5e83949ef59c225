import type { Socket } from 'socket.io-client';
import { getFailure } from '../../shared/api/failures';
import type { Schemas } from '../../shared/api/types';
import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { isDependentOn } from '../database/mutationDependencies';
import {
  deleteMutations,
  listSendableMutations,
  updateMutation,
  type QueuedMutation,
} from '../database/mutationTable';
import { saveSyncResponse } from '../database/saveSyncResponse';
import { getSyncState, updateSyncState } from '../database/syncStateTable';
import { sendSocketMessages } from './sendSocketMessages';
import { recordServerTime } from './serverClock';
import { getOrganizationHeaders, type SyncContext } from './syncContext';

type SyncResponse = Schemas['SyncResponse'];

async function saveResults(
  context: SyncContext,
  sql: SqlConnection,
  batch: QueuedMutation[],
  response: SyncResponse,
): Promise<void> {
  const resultsById = new Map(response.results.map((result) => [result.id, result]));
  const rejectedMutations: QueuedMutation[] = [];
  for (const queued of batch) {
    const { mutation } = queued;
    const result = resultsById.get(mutation.id);
    if (result?.status !== 'rejected') continue;
    if (rejectedMutations.some((rejected) => isDependentOn(queued, rejected))) {
      // It goes on hold under a new id, because the server stores this result for the old one.
      await updateMutation(sql, {
        ...queued,
        mutation: { ...mutation, id: context.services.createId() },
      });
    } else {
      await updateMutation(sql, { ...queued, rejection: result });
      rejectedMutations.push(queued);
    }
  }
  await deleteMutations(
    sql,
    batch.filter(({ mutation }) => resultsById.get(mutation.id)?.status === 'applied'),
  );
}

async function pushBatch(
  context: SyncContext,
  orgId: string,
  batch: QueuedMutation[],
): Promise<void> {
  const response = await context.sendRequest<SyncResponse>({
    method: 'POST',
    url: '/sync',
    headers: getOrganizationHeaders(orgId),
    data: { deviceId: context.deviceId, mutations: batch.map(({ mutation }) => mutation) },
  });
  const receivedAt = context.services.getDeviceTime();

  await context.database.write(async (sql) => {
    await recordServerTime(sql, response.serverTime, receivedAt);
    await updateSyncState(sql, orgId, { deviceNumber: response.deviceNumber });
    await saveResults(context, sql, batch, response);
    await saveSyncResponse(sql, orgId, batch, response);
  });
  context.onLocalChange(['Visits']);

  for (const { id, notice, actorId } of response.results) {
    const queued = notice && batch.find(({ mutation }) => mutation.id === id);
    if (queued) context.onNotice({ notice, actorId, visitorName: queued.visitorName });
  }
}

/** Halves a batch that exceeds a body size limit, which would otherwise block the queue forever. */
async function pushBatchPrefix(
  context: SyncContext,
  orgId: string,
  batch: QueuedMutation[],
): Promise<void> {
  try {
    await pushBatch(context, orgId, batch);
  } catch (error) {
    if (getFailure(error).code !== 'PAYLOAD_TOO_LARGE' || batch.length === 1) throw error;
    await pushBatchPrefix(context, orgId, batch.slice(0, Math.ceil(batch.length / 2)));
  }
}

/** Sends the queue in order until nothing sendable is left. `socket` belongs to `orgId`. */
export async function pushMutations(
  context: SyncContext,
  orgId: string,
  socket?: Socket,
): Promise<void> {
  const { deviceNumber } = await context.database.read((sql) => getSyncState(sql, orgId));
  // An empty batch obtains the deviceNumber that provisional badges need.
  if (deviceNumber === null) await pushBatch(context, orgId, []);

  for (;;) {
    const batch = await context.database.read((sql) => listSendableMutations(sql, orgId));
    if (batch.length === 0) return;
    const unsent = socket?.connected
      ? await sendSocketMessages(context, orgId, socket, batch)
      : batch;
    if (unsent.length > 0) await pushBatchPrefix(context, orgId, unsent);
  }
}
