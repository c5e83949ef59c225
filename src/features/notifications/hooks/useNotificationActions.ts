import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailure } from '../../../shared/api/failures';
import type { Notification } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/ToastProvider';
import {
  useDeleteNotificationMutation,
  useMarkAllNotificationsReadMutation,
  useSetNotificationReadMutation,
} from '../services/notificationsApi';

export function useNotificationActions() {
  const { t } = useTranslation();
  const showToast = useToast();
  const [setRead] = useSetNotificationReadMutation();
  const [sendDeletion] = useDeleteNotificationMutation();
  const [sendMarkAllRead, { isLoading: isMarkingAllRead }] = useMarkAllNotificationsReadMutation();
  /** Hidden at once, and shown again if the server refuses. */
  const [deletedIds, setDeletedIds] = useState<string[]>([]);

  function showFailure(error: unknown): void {
    showToast({
      tone: 'danger',
      icon: 'error',
      title: t('notifications.changeFailed'),
      message: t(`errors.${getFailure(error).code}`),
    });
  }

  async function deleteNotification({ id }: Notification): Promise<void> {
    setDeletedIds((ids) => [...ids, id]);
    const { error } = await sendDeletion(id);
    if (!error || getFailure(error).code === 'NOT_FOUND') return;
    setDeletedIds((ids) => ids.filter((deletedId) => deletedId !== id));
    showFailure(error);
  }

  return {
    deletedIds,
    isMarkingAllRead,
    deleteNotification,
    toggleRead: ({ id, read }: Notification) =>
      setRead({ id, read: !read }).unwrap().catch(showFailure),
    markAllRead: () => sendMarkAllRead().unwrap().catch(showFailure),
  };
}
