import { useNavigation } from '@react-navigation/native';
import type { Notification } from '../../../shared/api/types';
import { useSetNotificationReadMutation } from '../services/notificationsApi';

type NotificationLink = Pick<Notification, 'id' | 'visitId' | 'read'> &
  Partial<Pick<Notification, 'content'>>;

/** Returns `openNotification`, which marks it read and returns whether it led to a screen. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const [setRead] = useSetNotificationReadMutation();

  return function openNotification({ id, visitId, read }: NotificationLink): boolean {
    // If this fails, the notification stays unread, which is no reason to interrupt the user.
    if (!read) void setRead({ id, read: true });
    if (visitId) navigation.navigate('VisitDetail', { visitId });
    else return false;
    return true;
  };
}
