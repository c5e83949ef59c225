import { useTranslation } from 'react-i18next';
import { getTargetStatus } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/ToastProvider';
import { playSuccessHaptic } from '../../../shared/utils/haptics';
import { useWorkspace } from '../../../store/workspace';
import LiveBadgeTag from '../components/LiveBadgeTag';

/** Returns the function that confirms a check-in with a haptic and a toast with the badge. */
export function useCheckInConfirmation() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { organization, namesById } = useWorkspace();

  return (visit: Pick<Visit, 'id' | 'name' | 'hostUserId'>): void => {
    playSuccessHaptic();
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
    }
  };
}
