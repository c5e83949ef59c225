import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import type { ChangeSet } from '../sync/changeSet.ts';

/** Marks the requests and reminders of each visit that `changeSet` approves or declines. */
export async function markApprovalRequestsRead(
  { transaction, changeSeq }: OrganizationWrite,
  { events, visits }: ChangeSet,
): Promise<void> {
  const visitIds = events
    .filter(({ fromStatus }) => fromStatus === 'pending_approval')
    .map(({ visitId }) => visitId)
    // A later mutation of the batch can have requested approval again.
    .filter((visitId) => visits.get(visitId)?.status !== 'pending_approval');
  if (visitIds.length === 0) return;
  await transaction.notification.updateMany({
    where: { visitId: { in: visitIds }, kind: 'approval_needed', read: false },
    data: { read: true, changeSeq },
  });
}
