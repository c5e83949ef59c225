import { useTranslation } from 'react-i18next';
import { getFailure } from '../../../shared/api/failures';
import { VISIT_TRANSITIONS, type VisitAction } from '../../../shared/api/generated/visitRules';
import { useToast } from '../../../shared/components/ToastProvider';
import { playSuccessHaptic } from '../../../shared/utils/haptics';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useAppDispatch } from '../../../store/hooks';
import { requestSync } from '../../../store/sync/syncThunks';
import { useWorkspace } from '../../../store/workspace';
import { STATUS_APPEARANCE } from '../components/StatusTag';
import { useVisitTransition } from './useVisitTransition';

/** Check-in has a screen of its own, for the photo. */
export type ConfirmedAction = Exclude<VisitAction, 'check_in'>;

/**
 * Returns the function that performs a status action and reports the outcome in a toast, because
 * the calling row or card unmounts with the status. A lost race resolves; other failures reject.
 */
export function useReportedTransition() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { namesById } = useWorkspace();
  const transitionVisit = useVisitTransition();

  return async (visit: LocalVisit, action: ConfirmedAction, reason?: string): Promise<void> => {
    try {
      await transitionVisit(visit, action, { reason });
      playSuccessHaptic();
      showToast({
        ...STATUS_APPEARANCE[VISIT_TRANSITIONS[action].toStatus],
        title: t(`visits.transition.${action}.done`, { name: visit.name }),
      });
    } catch (error) {
      const { code, actorId } = getFailure(error);
      const actorName = namesById[actorId ?? ''];
      if (code !== 'INVALID_TRANSITION' || !actorName) throw error;
      showToast({
        tone: 'warning',
        icon: 'info',
        // The winning decision's notification arrives at the same moment.
        isPinned: true,
        title: t('visits.lostRace.title', { name: actorName }),
        message: t('visits.lostRace.message', { name: visit.name }),
      });
      await dispatch(requestSync());
    }
  };
}
