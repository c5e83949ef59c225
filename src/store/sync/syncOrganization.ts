import type { Socket } from 'socket.io-client';
import { pullChanges, pullHistoryPage } from './pullChanges';
import { pushMutations } from './pushMutations';
import type { SyncContext } from './syncContext';

/**
 * Sends the queue, reads the changes, and reads one page of history, so that a new check-in never
 * waits for a whole download. The caller repeats it while `hasMoreHistory` is true.
 */
export async function syncOrganization(
  context: SyncContext,
  orgId: string,
  socket?: Socket,
): Promise<{ hasMoreHistory: boolean }> {
  await pushMutations(context, orgId, socket);
  await pullChanges(context, orgId);
  return { hasMoreHistory: await pullHistoryPage(context, orgId) };
}
