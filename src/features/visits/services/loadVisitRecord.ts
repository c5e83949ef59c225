import type { VisitEvent } from '../../../shared/api/types';
import type { SqlConnection } from '../../../shared/platform/sqlConnection';
import { mergeById } from '../../../shared/utils/collections';
import { isAdmission } from '../../../store/database/mutationDependencies';
import { listVisitMutations, type QueuedMutation } from '../../../store/database/mutationTable';
import { findVisit, type LocalVisit } from '../../../store/database/visitQueries';
import { loadConfirmedVisits } from '../../../store/database/visitWrites';
import { buildThread, type ThreadMessage } from '../../messages/services/threadMessages';

export interface VisitRecord {
  visit: LocalVisit;
  events: VisitEvent[];
  messages: ThreadMessage[];
  /** False for older history, which is read from the server. */
  isOnDevice: boolean;
}

/** The event that the server will write for `queued`, under the same id. */
function predictEvents(
  orgId: string,
  { mutation, actorId, targetStatus, rejection }: QueuedMutation,
): VisitEvent[] {
  if (mutation.visitId === null) return [];
  const event = {
    id: mutation.id,
    orgId,
    visitId: mutation.visitId,
    actorId,
    at: mutation.timestamp,
    toStatus: targetStatus,
    action: null,
    fromStatus: null,
    reason: null,
    changedFields: [],
    ignoredSettings: [],
    // Sorts after every confirmed event.
    changeSeq: Number.MAX_SAFE_INTEGER,
  };
  if (mutation.type === 'visit.create') return [{ ...event, kind: 'created' }];
  if (rejection && !isAdmission(mutation)) return [];
  if (mutation.type === 'visit.update')
    return [{ ...event, kind: 'edited', changedFields: Object.keys(mutation.payload) }];
  return mutation.type === 'visit.transition'
    ? [{ ...event, ...mutation.payload, kind: 'status_change' }]
    : [];
}

/** A visit with its confirmed and queued events and messages. Null if the device lacks it. */
export async function loadVisitRecord(
  sql: SqlConnection,
  orgId: string,
  visitId: string,
): Promise<VisitRecord | null> {
  const visit = await findVisit(sql, orgId, visitId);
  if (!visit) return null;
  const confirmed = (await loadConfirmedVisits(sql, orgId, [visitId])).get(visitId);
  const queue = await listVisitMutations(sql, orgId, [visitId]);
  const queuedEvents = queue.flatMap((queued) => predictEvents(orgId, queued));
  return {
    visit,
    isOnDevice: true,
    messages: buildThread(confirmed?.messages ?? [], queue),
    events: mergeById(queuedEvents, confirmed?.events ?? []).sort(
      (first, second) => first.changeSeq - second.changeSeq,
    ),
  };
}
