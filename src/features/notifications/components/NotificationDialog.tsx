import { useTranslation } from 'react-i18next';
import type { Notification } from '../../../shared/api/types';
import Button from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import Stack from '../../../shared/components/Stack';
import { describeNotification } from '../services/describeNotification';
import type { NotificationHandlers } from './NotificationRow';

interface NotificationDialogProps {
  notification: Notification;
  handlers: Pick<NotificationHandlers, 'onToggleRead' | 'onDelete'>;
  onClose(): void;
}

/** The buttons for a row's swipe actions, and the explanation of one that leads to no screen. */
export default function NotificationDialog({
  notification,
  handlers,
  onClose,
}: NotificationDialogProps) {
  const { t } = useTranslation();
  const { read, content } = notification;
  const { template, departmentName } = content;
  const { title, detail } = describeNotification(notification);
  const hasExplanation = template === 'department_arrival' || template === 'roll_call_started';

  function runAndClose(handleAction: (notification: Notification) => void): void {
    onClose();
    handleAction(notification);
  }

  return (
    <Dialog
      title={title}
      message={
        hasExplanation ? t(`notifications.explanations.${template}`, { departmentName }) : detail
      }
      cancelLabel={t('common.close')}
      onClose={onClose}
    >
      <Stack gap="sm">
        <Button
          variant="secondary"
          icon={read ? 'email' : 'check'}
          label={t(read ? 'notifications.markUnread' : 'notifications.markRead')}
          onPress={() => runAndClose(handlers.onToggleRead)}
        />
        <Button
          variant="danger"
          icon="delete"
          label={t('notifications.delete')}
          onPress={() => runAndClose(handlers.onDelete)}
        />
      </Stack>
    </Dialog>
  );
}
