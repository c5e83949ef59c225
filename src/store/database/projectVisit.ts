import { VISIT_TRANSITIONS } from '../../shared/api/generated/visitRules';
import type { Mutation, Visit } from '../../shared/api/types';
import { isAdmission } from './mutationDependencies';
import type { QueuedMutation } from './mutationTable';

export interface ProjectedVisit extends Visit {
  /** `local` has queued mutations; `rejected` has one that the server refused. */
  syncState: 'synced' | 'local' | 'rejected';
}

function addProvisionalBadge(visit: Visit, provisionalBadge: string | null | undefined): Visit {
  if (!provisionalBadge || provisionalBadge === visit.provisionalBadge) return visit;
  return visit.provisionalBadge === null
    ? { ...visit, provisionalBadge }
    : { ...visit, otherProvisionalBadges: [...visit.otherProvisionalBadges, provisionalBadge] };
}

function applyTargetStatus(
  visit: Visit,
  { mutation: { timestamp }, targetStatus, actorId }: QueuedMutation,
): Visit {
  return {
    ...visit,
    status: targetStatus ?? visit.status,
    statusChangedBy: actorId,
    ...(targetStatus === 'pending_approval' && { waitingSince: timestamp }),
    ...(targetStatus === 'checked_in' && { checkedInAt: timestamp }),
    ...(targetStatus === 'checked_out' && { checkedOutAt: timestamp }),
  };
}

/** The visit that the server will create, before any check-in. */
function buildNewVisit(
  orgId: string,
  { visitId, timestamp, payload }: Extract<Mutation, { type: 'visit.create' }>,
  actorId: string,
): Visit {
  const { initialStatus, ...fields } = payload;
  return {
    company: null,
    hostUserId: null,
    note: null,
    expectedAt: null,
    photoKey: null,
    visitorEmail: null,
    passToken: null,
    anonymizedAt: null,
    hasPhoto: false,
    badgeNo: null,
    badgeDate: null,
    provisionalBadge: null,
    otherProvisionalBadges: [],
    waitingSince: null,
    checkedInAt: null,
    checkedOutAt: null,
    autoCheckedOut: false,
    changeSeq: 0,
    ...fields,
    id: visitId,
    orgId,
    status: initialStatus,
    createdBy: actorId,
    statusChangedBy: actorId,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

function applyQueuedMutation(
  orgId: string,
  visit: Visit | null,
  queued: QueuedMutation,
): Visit | null {
  const { mutation, actorId, rejection } = queued;
  if (mutation.type === 'visit.create')
    return visit ?? applyTargetStatus(buildNewVisit(orgId, mutation, actorId), queued);
  if (!visit || mutation.visitId === null) return visit;
  if (rejection && !isAdmission(mutation)) return visit;

  switch (mutation.type) {
    case 'visit.update':
      return { ...visit, ...mutation.payload };
    case 'visit.assign_badge':
      return addProvisionalBadge(visit, mutation.payload.provisionalBadge);
    case 'visit.transition': {
      const { fromStatus } = VISIT_TRANSITIONS[mutation.payload.action];
      // The server lets an admission stand over a cancellation that the device had not seen.
      const isOverride =
        isAdmission(mutation) && (visit.status === 'cancelled' || visit.status === 'declined');
      const nextVisit =
        visit.status === fromStatus || isOverride ? applyTargetStatus(visit, queued) : visit;
      return addProvisionalBadge(nextVisit, mutation.payload.provisionalBadge);
    }
    case 'message.create':
      return visit;
  }
}

/**
 * The server's version of a visit with the device's queued mutations applied on top. A rejected
 * `visit.create` or admission still applies, because that visitor is on site.
 */
export function projectVisit(
  orgId: string,
  confirmedVisit: Visit | null,
  queue: QueuedMutation[],
): ProjectedVisit | null {
  const visit = queue.reduce(
    (current, queued) => applyQueuedMutation(orgId, current, queued),
    confirmedVisit,
  );
  if (!visit) return null;
  if (queue.some(({ rejection }) => rejection)) return { ...visit, syncState: 'rejected' };
  return { ...visit, syncState: queue.length > 0 ? 'local' : 'synced' };
}
