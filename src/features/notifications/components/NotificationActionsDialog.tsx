import { useTranslation } from 'react-i18next';
import type { Notification } from '../../../shared/api/types';
import Button from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import Stack from '../../../shared/components/Stack';
import { useNotificationDescription } from '../hooks/useNotificationDescription';
import type { NotificationHandlers } from './NotificationRow';

interface NotificationActionsDialogProps {
  notification: Notification;
  handlers: Pick<NotificationHandlers, 'onToggleRead' | 'onDelete'>;
  onClose(): void;
}

/** A row's swipe actions, as buttons. */
export default function NotificationActionsDialog({
  notification,
  handlers,
  onClose,
}: NotificationActionsDialogProps) {
  const { t } = useTranslation();
  const { read } = notification;
  const { title, detail } = useNotificationDescription(notification);

  function runAndClose(handleAction: (notification: Notification) => void): void {
    onClose();
    handleAction(notification);
  }

  return (
    <Dialog title={title} message={detail} cancelLabel={t('common.close')} onClose={onClose}>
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
