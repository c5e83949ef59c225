import { ApiError } from '../../../errors.ts';
import type { Visit } from '../../../generated/prisma/client.ts';
import { getTargetStatus } from '../../../rules/visitRules.ts';
import { getLaterInstant } from '../../../time.ts';
import type { Batch, MutationOutcome } from '../batch.ts';
import type { MutationOf } from '../schemas.ts';
import { addProvisionalBadge } from './assignBadge.ts';

type TransitionMutation = MutationOf<'visit.transition'>;

/** A setting that was turned on after `baseChangeSeq` was unknown to the device and is ignored. */
function getCheckInSettings(
  { organization }: Batch,
  visit: Visit,
  { baseChangeSeq = Infinity }: TransitionMutation,
) {
  const needsApproval = organization.requireHostApproval && visit.hostUserId !== null;
  const needsPhoto = organization.photoRequired && !visit.hasPhoto;
  const isApprovalKnown = organization.hostApprovalEnabledSeq <= baseChangeSeq;
  const isPhotoRuleKnown = organization.photoRequiredEnabledSeq <= baseChangeSeq;
  return {
    needsApproval: needsApproval && isApprovalKnown,
    needsPhoto: needsPhoto && isPhotoRuleKnown,
    ignoredSettings: [
      ...(needsApproval && !isApprovalKnown ? ['requireHostApproval'] : []),
      ...(needsPhoto && !isPhotoRuleKnown ? ['photoRequired'] : []),
    ],
  };
}

/** Performs the mutation's action. The caller has checked the actor and the current status. */
export function changeStatus(
  batch: Batch,
  currentVisit: Visit,
  mutation: TransitionMutation,
): MutationOutcome {
  const { timestamp, payload } = mutation;
  const { action, reason = null } = payload;
  const { userId } = batch.actor;
  const isCheckIn = action === 'check_in';
  const visit = isCheckIn
    ? {
        ...currentVisit,
        hasPhoto: currentVisit.hasPhoto || payload.hasPhoto === true,
        checkedInBy: userId,
      }
    : currentVisit;

  const { needsApproval, needsPhoto, ignoredSettings } = getCheckInSettings(batch, visit, mutation);
  if (isCheckIn && needsPhoto)
    throw new ApiError('PHOTO_REQUIRED', 'photoRequired is on and hasPhoto is false');

  const status = getTargetStatus(action, visit, needsApproval);
  const timestamps = {
    ...(status === 'pending_approval' && { waitingSince: timestamp }),
    ...(status === 'checked_in' && { checkedInAt: timestamp }),
    ...(status === 'checked_out' && {
      checkedOutAt: getLaterInstant(timestamp, visit.checkedInAt ?? timestamp),
    }),
  };
  const isAdmission = isCheckIn || action === 'approve';
  return {
    visit: addProvisionalBadge(
      { ...visit, ...timestamps, status, statusChangedBy: userId },
      isAdmission ? payload.provisionalBadge : null,
    ),
    event: {
      kind: 'status_change',
      action,
      fromStatus: visit.status,
      toStatus: status,
      reason,
      ignoredSettings: isCheckIn ? ignoredSettings : [],
    },
  };
}
