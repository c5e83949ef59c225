import { pullChanges, pullHistoryPage } from './pullChanges';
import { pushMutations } from './pushMutations';
import type { SyncContext } from './syncContext';

/** Sends the queue and reads the changes. New check-ins go out between the pages of history. */
export async function syncOrganization(context: SyncContext, orgId: string): Promise<void> {
  do {
    await pushMutations(context, orgId);
    await pullChanges(context, orgId);
  } while (await pullHistoryPage(context, orgId));
}
