import { useTranslation } from 'react-i18next';
import type { Notification } from '../../../shared/api/types';
import { useWaitingVisits } from '../../approvals/hooks/useWaitingVisits';
import { describeNotification } from '../services/describeNotification';

/** Like `describeNotification`, but an approval request that is decided asks for no decision. */
export function useNotificationDescription(
  notification: Notification,
): ReturnType<typeof describeNotification> {
  const { t } = useTranslation();
  const waitingVisits = useWaitingVisits();
  const { kind, visitId, content } = notification;
  const isDecided = kind === 'approval_needed' && waitingVisits?.every(({ id }) => id !== visitId);
  if (!isDecided) return describeNotification(notification);
  return {
    icon: 'waiting',
    tone: 'neutral',
    title: t('notifications.decidedApproval', { visitorName: content.visitorName }),
    detail: content.company,
  };
}
