import { notifyMembers } from '../notifications/notifyMembers.ts';
import type { Batch } from '../sync/batch.ts';
import type { ChangeSet } from '../sync/changeSet.ts';
import type { MutationOf } from '../sync/schemas.ts';

/** Adds no event to the visit, because the visit's host reads its events. */
export function recordDecision(
  batch: Batch,
  changeSet: ChangeSet,
  { id, timestamp, payload }: MutationOf<'watchlist.decide'>,
  changeSeq: number,
): void {
  changeSet.watchlistDecisions.push({
    ...payload,
    id,
    orgId: batch.organization.id,
    actorId: batch.actor.userId,
    at: timestamp,
  });
  notifyMembers(batch, changeSet, {
    template: 'watchlist_match',
    occurredAt: timestamp.toISOString(),
    changeSeq,
    isRecipient: ({ role, accepted }) => role === 'admin' && accepted,
  });
}
