import type { Message, Visit, VisitEvent } from '../../generated/prisma/client.ts';
import { canViewVisit, isDeskRole } from '../../rules/visitRules.ts';
import type { Batch, BatchMember } from '../sync/batch.ts';
import type { NotificationTemplate } from './schemas.ts';

export interface VisitChange {
  visit: Visit;
  event?: VisitEvent;
  message?: Message;
}

interface Relations {
  isActor: boolean;
  isHost: boolean;
  isCreator: boolean;
  /** A security member, or the admin who checked the visitor in. */
  isDesk: boolean;
  isDepartmentMember: boolean;
  canView: boolean;
}

function getRelations(batch: Batch, visit: Visit, member: BatchMember): Relations {
  return {
    isActor: member.userId === batch.actor.userId,
    isHost: member.userId === visit.hostUserId,
    isCreator: member.userId === visit.createdBy,
    isDesk:
      member.role === 'security' ||
      (isDeskRole(member.role) && member.userId === visit.checkedInBy),
    isDepartmentMember: member.departmentId === visit.departmentId,
    canView: canViewVisit(member, visit),
  };
}

function getArrivalTemplate({
  isHost,
  isActor,
  isDepartmentMember,
  canView,
}: Relations): NotificationTemplate | null {
  if (isHost) return 'visitor_arrived';
  if (isActor || !isDepartmentMember) return null;
  return canView ? 'visitor_arrived' : 'department_arrival';
}

function getEventTemplate(
  visit: Visit,
  event: VisitEvent,
  relations: Relations,
): NotificationTemplate | null {
  const { isActor, isHost, isCreator, isDesk } = relations;
  const isApprovalRequest =
    event.toStatus === 'pending_approval' || event.changedFields.includes('hostUserId');
  if (isHost && isApprovalRequest && visit.status === 'pending_approval') return 'approval_needed';

  const isOverride = event.fromStatus === 'cancelled' || event.fromStatus === 'declined';
  if (isOverride && (isHost || isDesk)) return 'admission_conflict';

  if (event.action === 'check_in')
    return event.toStatus === 'checked_in' ? getArrivalTemplate(relations) : null;
  if (isActor || event.kind !== 'status_change') return null;
  if (event.action === 'approve')
    return isHost || isDesk ? 'visit_approved' : getArrivalTemplate(relations);
  if (event.action === 'decline') return isHost || isDesk ? 'visit_declined' : null;
  if (event.action === 'cancel') return isHost || isCreator ? 'visit_cancelled' : null;
  return isHost ? 'visitor_checked_out' : null;
}

function getMessageTemplate(
  batch: Batch,
  visit: Visit,
  { isActor, isHost, isCreator, isDesk }: Relations,
): NotificationTemplate | null {
  const isForDesk = !isDeskRole(batch.actor.role) || batch.actor.userId === visit.hostUserId;
  return !isActor && (isHost || isCreator || (isDesk && isForDesk)) ? 'message' : null;
}

/** The notification that `member` gets for `change`, if any. */
export function getTemplateForMember(
  batch: Batch,
  { visit, event, message }: VisitChange,
  member: BatchMember,
): NotificationTemplate | null {
  const relations = getRelations(batch, visit, member);
  // An invited person has no access yet, and is reached only as a host.
  if (!member.active || (!member.accepted && !relations.isHost)) return null;
  if (message) return getMessageTemplate(batch, visit, relations);
  return event ? getEventTemplate(visit, event, relations) : null;
}
