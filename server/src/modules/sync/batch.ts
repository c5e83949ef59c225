import type { MemberContext } from '../../context.ts';
import type {
  Department,
  Membership,
  Message,
  Organization,
  Subscription,
  Visit,
  VisitEvent,
} from '../../generated/prisma/client.ts';
import type { RollCallChange } from '../../rules/rollCallRules.ts';
import type { FormattedRollCall } from '../rollCall/schemas.ts';
import type { MutationResult } from './schemas.ts';

export type BatchMember = Pick<
  Membership,
  'userId' | 'role' | 'departmentId' | 'active' | 'accepted'
>;

/** Everything that the mutation rules read. It is loaded once, under the organization lock. */
export interface Batch {
  actor: MemberContext['actor'];
  /** Null for a REST or socket write, which is live and gets no offline conflict rule. */
  deviceId: string | null;
  now: Date;
  organization: Organization;
  subscription: Subscription;
  storedResults: Map<string, MutationResult>;
  visits: Map<string, Visit>;
  departments: Map<string, Pick<Department, 'name' | 'archived'>>;
  types: Map<string, { archived: boolean }>;
  purposes: Map<string, { archived: boolean }>;
  /**
   * Hosts, creators, members of the departments in `departments`, all security members,
   * and for a watchlist decision all admins.
   */
  members: Map<string, BatchMember>;
  /** Local date to the highest badgeNo of that date. */
  lastBadgeNumbers: Map<string, number>;
  /** The batch's roll call mutations. Without one, `rollCalls` is empty. */
  rollCallChanges: RollCallChange[];
  rollCalls: Map<string, FormattedRollCall>;
}

export type EventDraft = Pick<VisitEvent, 'kind'> &
  Partial<
    Pick<
      VisitEvent,
      'action' | 'fromStatus' | 'toStatus' | 'reason' | 'changedFields' | 'ignoredSettings'
    >
  >;

/** What one accepted mutation does. Without `visit` it has no effect. */
export interface MutationOutcome {
  visit?: Visit;
  event?: EventDraft;
  message?: Message;
  notice?: Pick<MutationResult, 'notice' | 'actorId'>;
}
