import { VISIT_TRANSITIONS } from '../../shared/api/generated/visitRules';
import type { Visit } from '../../shared/api/types';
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

function applyQueuedMutation(
  orgId: string,
  visit: Visit | null,
  queued: QueuedMutation,
): Visit | null {
  const { mutation, actorId } = queued;
  if (mutation.type === 'visit.create') {
    const { initialStatus, ...fields } = mutation.payload;
    const defaults = {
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
    };
    const origin = {
      id: mutation.visitId,
      orgId,
      createdBy: actorId,
      statusChangedBy: actorId,
      createdAt: mutation.timestamp,
      updatedAt: mutation.timestamp,
    };
    return (
      visit ??
      applyTargetStatus({ ...defaults, ...fields, ...origin, status: initialStatus }, queued)
    );
  }
  if (!visit || queued.rejection || mutation.visitId === null) return visit;

  switch (mutation.type) {
    case 'visit.update':
      return { ...visit, ...mutation.payload };
    case 'visit.assign_badge':
      return addProvisionalBadge(visit, mutation.payload.provisionalBadge);
    case 'visit.transition': {
      const { fromStatus, toStatus } = VISIT_TRANSITIONS[mutation.payload.action];
      // The server lets an admission stand over a cancellation that the device had not seen.
      const isOverride =
        toStatus === 'checked_in' && (visit.status === 'cancelled' || visit.status === 'declined');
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
 * `visit.create` still counts, because that visitor is on site.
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
