import type { Socket } from 'socket.io-client';
import type { Message, Schemas } from '../../shared/api/types';
import { deleteMutations, type QueuedMutation } from '../database/mutationTable';
import { loadConfirmedVisits, reprojectVisits, saveConfirmedVisits } from '../database/visitWrites';
import { createTimestamp } from './serverClock';
import type { SyncContext } from './syncContext';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 3000;
/** `message:send` stamps a message on arrival, so an older one needs `/sync` to keep its time. */
const MAX_MESSAGE_AGE_MS = 10_000;

async function emitMessage(socket: Socket, { mutation }: QueuedMutation): Promise<Message | null> {
  if (mutation.type !== 'message.create') return null;
  const { id, visitId, payload } = mutation;
  const response: Message | Schemas['Error'] | null = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message:send', { id, visitId, body: payload.body })
    .catch(() => null);
  return response && !('code' in response) ? response : null;
}

/**
 * Sends `batch` through `message:send` if it holds only recent messages. Returns the mutations
 * that are left for `/sync`, which also reports why a message was refused.
 */
export async function sendSocketMessages(
  context: SyncContext,
  orgId: string,
  socket: Socket,
  batch: QueuedMutation[],
): Promise<QueuedMutation[]> {
  const now = await context.database.read((sql) =>
    createTimestamp(sql, context.services.getDeviceTime()),
  );
  const isRecentMessage = ({ mutation }: QueuedMutation) =>
    mutation.type === 'message.create' &&
    Date.parse(now) - Date.parse(mutation.timestamp) < MAX_MESSAGE_AGE_MS;
  if (!batch.every(isRecentMessage)) return batch;

  for (const [index, queued] of batch.entries()) {
    const message = await emitMessage(socket, queued);
    if (!message) return batch.slice(index);
    await context.database.write(async (sql) => {
      await deleteMutations(sql, [queued]);
      const { visitId } = message;
      const visit = (await loadConfirmedVisits(sql, orgId, [visitId])).get(visitId)?.visit;
      await (visit
        ? saveConfirmedVisits(sql, orgId, { visits: [visit], messages: [message] }, 'additional')
        : reprojectVisits(sql, orgId, [visitId]));
    });
    context.onLocalChange(['Visits']);
  }
  return [];
}
