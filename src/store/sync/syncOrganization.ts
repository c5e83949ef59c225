import type { Socket } from 'socket.io-client';
import { pullChanges, pullHistoryPage } from './pullChanges';
import { pushMutations } from './pushMutations';
import { deleteAnonymizedChanges } from './resolveRejections';
import type { SyncContext } from './syncContext';

/** Sends the queue and reads the changes. New check-ins go out between the pages of history. */
export async function syncOrganization(
  context: SyncContext,
  orgId: string,
  socket?: Socket,
): Promise<void> {
  do {
    await pushMutations(context, orgId, socket);
    await pullChanges(context, orgId);
  } while (await pullHistoryPage(context, orgId));
  await deleteAnonymizedChanges(context, orgId);
}
