import { VISIT_TRANSITIONS } from '../../shared/api/generated/visitRules';
import type { Mutation } from '../../shared/api/types';

interface PositionedMutation {
  mutation: Mutation;
  position: number;
}

/** Whether `mutation` is the check-in or the approval of an existing visit. */
export function isAdmission(mutation: Mutation): boolean {
  return (
    mutation.type === 'visit.transition' &&
    VISIT_TRANSITIONS[mutation.payload.action].toStatus === 'checked_in'
  );
}

/**
 * Whether `queued` is on hold while `other` is rejected. Every mutation of a visit depends on its
 * `visit.create`. Its later transitions and its provisional badge also depend on its admission.
 */
export function isDependentOn(queued: PositionedMutation, other: PositionedMutation): boolean {
  const { visitId, type } = queued.mutation;
  if (visitId !== other.mutation.visitId || queued.position <= other.position) return false;
  return (
    other.mutation.type === 'visit.create' ||
    (isAdmission(other.mutation) && (type === 'visit.transition' || type === 'visit.assign_badge'))
  );
}
