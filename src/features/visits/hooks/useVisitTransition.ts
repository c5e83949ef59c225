import { getFailure } from '../../../shared/api/failures';
import { isDeskRole, type VisitAction } from '../../../shared/api/generated/visitRules';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { submitMutation } from '../../../store/sync/syncThunks';
import { useWorkspace } from '../../../store/workspace';
import { useSendTransitionMutation } from '../services/visitsApi';

interface TransitionOptions {
  reason?: string;
  photoBase64?: string | null;
}

/**
 * Returns the function that performs a status action. The desk queues it. A host's decision needs
 * a connection, because a queued one would leave the visitor waiting while the host believes
 * otherwise.
 */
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
    const isDesk = isDeskRole(actor.role);
    // Online, the desk's decision also goes direct, so that the first of two racing ones wins.
    const isRacingDecision =
      visit.status === 'pending_approval' && visit.syncState === 'synced' && !isOffline;
    if (!isDesk || isRacingDecision) {
      try {
        await sendTransition({ visitId: visit.id, action, reason }).unwrap();
        return;
      } catch (error) {
        if (!isDesk || getFailure(error).code !== 'NETWORK_UNAVAILABLE') throw error;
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
