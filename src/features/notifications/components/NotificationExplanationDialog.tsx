import { useTranslation } from 'react-i18next';
import type { Notification } from '../../../shared/api/types';
import Dialog from '../../../shared/components/Dialog';
import { describeNotification } from '../services/describeNotification';

interface NotificationExplanationDialogProps {
  notification: Notification;
  onClose(): void;
}

/** Opens in place of a screen, for a notification that links to none. */
export default function NotificationExplanationDialog({
  notification,
  onClose,
}: NotificationExplanationDialogProps) {
  const { t } = useTranslation();
  const { template, departmentName } = notification.content;
  const { title, detail } = describeNotification(notification);
  const hasExplanation = template === 'department_arrival' || template === 'roll_call_started';
  return (
    <Dialog
      title={title}
      message={
        hasExplanation ? t(`notifications.explanations.${template}`, { departmentName }) : detail
      }
      cancelLabel={t('common.close')}
      onClose={onClose}
    />
  );
}
