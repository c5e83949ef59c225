import { getFailure } from '../../../shared/api/failures';
import { isDeskRole, type Actor, type VisitAction } from '../../../shared/api/generated/visitRules';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { submitMutation } from '../../../store/sync/syncThunks';
import { useWorkspace } from '../../../store/workspace';
import { useSendTransitionMutation } from '../services/visitsApi';

/** How long the desk waits for a direct decision before it queues it. */
const QUEUEABLE_TIMEOUT_MS = 2000;

interface TransitionOptions {
  reason?: string;
  photoBase64?: string | null;
}

/**
 * A host's decision is never queued, because the visitor would wait while the host believes
 * otherwise. That includes a host with a desk role, unless they recorded the arrival themself.
 */
function isConnectionRequired(actor: Actor, visit: LocalVisit): boolean {
  if (!isDeskRole(actor.role)) return true;
  const isApprover = visit.status === 'pending_approval' && visit.hostUserId === actor.userId;
  return isApprover && visit.statusChangedBy !== actor.userId;
}

/** Whether the member's status actions on `visit` need a connection that the device lacks. */
export function useIsBlockedOffline(visit: LocalVisit): boolean {
  const { actor } = useWorkspace();
  return useAppSelector(selectIsOffline) && isConnectionRequired(actor, visit);
}

/** Returns the function that performs a status action, directly or through the queue. */
export function useVisitTransition() {
  const dispatch = useAppDispatch();
  const { actor } = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const [sendTransition] = useSendTransitionMutation();

  return async (
    visit: LocalVisit,
    action: VisitAction,
    { reason, photoBase64 }: TransitionOptions = {},
  ): Promise<void> => {
    const isQueueable = !isConnectionRequired(actor, visit);
    // Online, the desk's decision also goes direct, so that the first of two racing ones wins.
    const isRacingDecision =
      visit.status === 'pending_approval' && visit.syncState === 'synced' && !isOffline;
    if (!isQueueable || isRacingDecision) {
      try {
        const timeout = isQueueable ? QUEUEABLE_TIMEOUT_MS : undefined;
        await sendTransition({ visitId: visit.id, action, reason, timeout }).unwrap();
        return;
      } catch (error) {
        if (!isQueueable || getFailure(error).code !== 'NETWORK_UNAVAILABLE') throw error;
      }
    }
    const payload = {
      action,
      reason,
      fromStatus: visit.status,
      hasPhoto: Boolean(photoBase64 ?? visit.localPhotoId),
    };
    await dispatch(
      submitMutation({ type: 'visit.transition', visitId: visit.id, payload }, photoBase64),
    );
  };
}
