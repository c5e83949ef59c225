import type { Visit } from '../../../generated/prisma/client.ts';
import { isDeskRole, VISIT_TRANSITIONS } from '../../../rules/visitRules.ts';
import { getLaterInstant } from '../../../time.ts';
import type { Batch, MutationOutcome } from '../batch.ts';
import type { MutationOf } from '../schemas.ts';
import { addProvisionalBadge } from './assignBadge.ts';
import { changeStatus } from './changeStatus.ts';

type TransitionMutation = MutationOf<'visit.transition'>;

/** The visitor is inside, so the admission stands even over `cancelled` or `declined`. */
function mergeAdmission(
  batch: Batch,
  visit: Visit,
  mutation: TransitionMutation,
): MutationOutcome | null {
  const isStatusUnseen = (mutation.baseChangeSeq ?? 0) < visit.changeSeq;
  if (visit.status === 'cancelled' || visit.status === 'declined') {
    if (!isStatusUnseen || !isDeskRole(batch.actor.role)) return null;
    return {
      ...changeStatus(batch, visit, mutation),
      notice: { notice: 'ADMISSION_OVERRODE_STATUS', actorId: visit.statusChangedBy },
    };
  }
  if (visit.status === 'expected') return null;
  return {
    visit: addProvisionalBadge(visit, mutation.payload.provisionalBadge),
    notice: { notice: 'ALREADY_CHECKED_IN', actorId: visit.checkedInBy ?? visit.statusChangedBy },
  };
}

/** A real check-out time replaces a later automatic one. */
function mergeCheckOut(
  batch: Batch,
  visit: Visit,
  { timestamp }: TransitionMutation,
): MutationOutcome {
  if (!visit.autoCheckedOut || !visit.checkedOutAt || timestamp >= visit.checkedOutAt) return {};
  const checkedOutAt = getLaterInstant(timestamp, visit.checkedInAt ?? timestamp);
  return {
    visit: { ...visit, checkedOutAt, autoCheckedOut: false, statusChangedBy: batch.actor.userId },
    event: { kind: 'edited', action: 'check_out', changedFields: ['checkedOutAt'] },
  };
}

/**
 * Merges a queued transition that was legal from the status its device held with the status that
 * the visit has now. Returns null when the two cannot be merged.
 */
export function resolveStatusConflict(
  batch: Batch,
  visit: Visit,
  mutation: TransitionMutation,
): MutationOutcome | null {
  const { action, fromStatus } = mutation.payload;
  const transition = VISIT_TRANSITIONS[action];
  if (batch.deviceId === null || fromStatus !== transition.fromStatus) return null;
  if (transition.toStatus === 'checked_in') return mergeAdmission(batch, visit, mutation);
  if (transition.toStatus !== visit.status) return null;
  return action === 'check_out' ? mergeCheckOut(batch, visit, mutation) : {};
}
