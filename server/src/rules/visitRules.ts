export const ROLES = ['admin', 'security', 'user'] as const;
export const DESK_ROLES = ['admin', 'security'] as const;
export const VISIT_STATUSES = [
  'expected',
  'pending_approval',
  'checked_in',
  'declined',
  'checked_out',
  'cancelled',
] as const;
export const OPEN_STATUSES = ['expected', 'pending_approval', 'checked_in'] as const;
export const VISIT_ACTIONS = ['check_in', 'check_out', 'approve', 'decline', 'cancel'] as const;
export const SYSTEM_ACTOR_ID = 'system';

/** Devices hold finished visits for this many days; older ones are paged from the server. */
export const DEVICE_HISTORY_DAYS = 30;
export const MAX_BATCH_SIZE = 200;
export const MAX_EXPECTED_AT_AGE_MS = 60 * 60 * 1000;

export type Role = (typeof ROLES)[number];
export type VisitStatus = (typeof VISIT_STATUSES)[number];
export type VisitAction = (typeof VISIT_ACTIONS)[number];

/** `approving_desk` is a desk role while the setting securityCanApprove is on. */
type Relation = 'desk' | 'approving_desk' | 'host' | 'creator';

interface Transition {
  fromStatus: VisitStatus;
  toStatus: VisitStatus;
  relations: readonly Relation[];
  isAllowedWhenReadOnly: boolean;
}

export const VISIT_TRANSITIONS: Record<VisitAction, Transition> = {
  check_in: {
    fromStatus: 'expected',
    toStatus: 'checked_in',
    relations: ['desk'],
    isAllowedWhenReadOnly: false,
  },
  cancel: {
    fromStatus: 'expected',
    toStatus: 'cancelled',
    relations: ['desk', 'host', 'creator'],
    isAllowedWhenReadOnly: false,
  },
  approve: {
    fromStatus: 'pending_approval',
    toStatus: 'checked_in',
    relations: ['host', 'approving_desk'],
    isAllowedWhenReadOnly: false,
  },
  decline: {
    fromStatus: 'pending_approval',
    toStatus: 'declined',
    relations: ['host', 'desk'],
    isAllowedWhenReadOnly: true,
  },
  check_out: {
    fromStatus: 'checked_in',
    toStatus: 'checked_out',
    relations: ['desk'],
    isAllowedWhenReadOnly: true,
  },
};

export interface Actor {
  userId: string;
  role: Role;
}

interface RuleVisit {
  status: VisitStatus;
  hostUserId: string | null;
  createdBy: string;
}

interface ApprovalSettings {
  securityCanApprove: boolean;
}

export function isDeskRole(role: Role): boolean {
  return DESK_ROLES.some((deskRole) => deskRole === role);
}

export function isOpenStatus(status: VisitStatus): boolean {
  return OPEN_STATUSES.some((openStatus) => openStatus === status);
}

export function canViewVisit(actor: Actor, visit: RuleVisit): boolean {
  return (
    isDeskRole(actor.role) || visit.hostUserId === actor.userId || visit.createdBy === actor.userId
  );
}

export function canEditVisit(actor: Actor, visit: RuleVisit): boolean {
  return isDeskRole(actor.role) || (canViewVisit(actor, visit) && visit.status === 'expected');
}

/** Whether `actor` holds a relation that `action` requires, whatever the visit's status. */
export function isActionPermitted(
  action: VisitAction,
  actor: Actor,
  visit: RuleVisit,
  settings: ApprovalSettings,
): boolean {
  const heldRelations: Record<Relation, boolean> = {
    desk: isDeskRole(actor.role),
    approving_desk: isDeskRole(actor.role) && settings.securityCanApprove,
    host: visit.hostUserId === actor.userId,
    creator: visit.createdBy === actor.userId,
  };
  return VISIT_TRANSITIONS[action].relations.some((relation) => heldRelations[relation]);
}

export function getAllowedActions(
  actor: Actor,
  visit: RuleVisit,
  settings: ApprovalSettings,
): VisitAction[] {
  return VISIT_ACTIONS.filter(
    (action) =>
      VISIT_TRANSITIONS[action].fromStatus === visit.status &&
      isActionPermitted(action, actor, visit, settings),
  );
}

/** A decision taken for the host must state a reason. */
export function isReasonRequired(action: VisitAction, actor: Actor, visit: RuleVisit): boolean {
  return (
    VISIT_TRANSITIONS[action].fromStatus === 'pending_approval' && visit.hostUserId !== actor.userId
  );
}

export function getTargetStatus(
  action: VisitAction,
  visit: Pick<RuleVisit, 'hostUserId'>,
  requireHostApproval: boolean,
): VisitStatus {
  const needsApproval = action === 'check_in' && requireHostApproval && visit.hostUserId !== null;
  return needsApproval ? 'pending_approval' : VISIT_TRANSITIONS[action].toStatus;
}

/** Clearing the host, or becoming the host, would bypass a pending approval. */
export function isHostChangeAllowed(
  actor: Actor,
  visit: RuleVisit,
  hostUserId: string | null,
): boolean {
  if (visit.status !== 'pending_approval' || hostUserId === visit.hostUserId) return true;
  return hostUserId !== null && hostUserId !== actor.userId;
}

/** The instant that dates a visit in filters and lists. */
export function getVisitAt<Instant>(visit: {
  checkedInAt: Instant | null;
  expectedAt: Instant | null;
  createdAt: Instant;
}): Instant {
  return visit.checkedInAt ?? visit.expectedAt ?? visit.createdAt;
}
