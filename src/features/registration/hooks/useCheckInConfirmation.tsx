import { useTranslation } from 'react-i18next';
import { getTargetStatus } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/ToastProvider';
import { playSuccessHaptic } from '../../../shared/utils/haptics';
import { useAppDispatch } from '../../../store/hooks';
import { useWorkspace } from '../../../store/workspace';
import { useBadgePrinting } from '../../badges/hooks/useBadgePrinting';
import LiveBadgeTag from '../components/LiveBadgeTag';
import { visitorCheckedIn } from '../services/visitorCheckedIn';

/** Returns the function that confirms a check-in with a haptic, a toast and the printed badge. */
export function useCheckInConfirmation() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { organization, namesById } = useWorkspace();
  const { printBadgeAtCheckIn } = useBadgePrinting();

  return (visit: Pick<Visit, 'id' | 'name' | 'hostUserId'>, photoBase64: string | null): void => {
    playSuccessHaptic();
    dispatch(visitorCheckedIn({ visitId: visit.id }));
    if (
      getTargetStatus('check_in', visit, organization.requireHostApproval) === 'pending_approval'
    ) {
      showToast({
        tone: 'warning',
        icon: 'waiting',
        title: t('registration.waitingForHost', {
          name: visit.name,
          host: namesById[visit.hostUserId ?? ''],
        }),
      });
    } else {
      showToast({
        title: t('registration.checkedIn', { name: visit.name }),
        trailing: <LiveBadgeTag visitId={visit.id} />,
      });
      printBadgeAtCheckIn(visit.id, photoBase64);
    }
  };
}
