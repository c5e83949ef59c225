import { ApiError } from '../../../errors.ts';
import type { Visit } from '../../../generated/prisma/client.ts';
import {
  isActionPermitted,
  isReasonRequired,
  VISIT_TRANSITIONS,
} from '../../../rules/visitRules.ts';
import { assertWritable } from '../../billing/subscriptionRules.ts';
import type { Batch, MutationOutcome } from '../batch.ts';
import type { MutationOf } from '../schemas.ts';
import { changeStatus } from './changeStatus.ts';
import { resolveStatusConflict } from './resolveStatusConflict.ts';

export function transitionVisit(
  batch: Batch,
  visit: Visit,
  mutation: MutationOf<'visit.transition'>,
): MutationOutcome {
  const { actor, organization } = batch;
  const { action, reason } = mutation.payload;
  const transition = VISIT_TRANSITIONS[action];

  if (!isActionPermitted(action, actor, visit, organization)) {
    throw new ApiError('FORBIDDEN', `role ${actor.role} may not ${action} visit ${visit.id}`);
  }
  if (!transition.isAllowedWhenReadOnly) assertWritable(batch.subscription, mutation.timestamp);

  const outcome =
    visit.status === transition.fromStatus
      ? changeStatus(batch, visit, mutation)
      : resolveStatusConflict(batch, visit, mutation);
  if (!outcome) {
    throw new ApiError(
      'INVALID_TRANSITION',
      `action ${action} requires status ${transition.fromStatus}, not ${visit.status}`,
      { actorId: visit.statusChangedBy },
    );
  }
  if (!reason && isReasonRequired(action, actor, visit)) {
    throw new ApiError(
      'REASON_REQUIRED',
      `action ${action} by someone other than the host requires reason`,
    );
  }
  return outcome;
}
