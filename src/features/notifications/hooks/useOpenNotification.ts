import { useNavigation } from '@react-navigation/native';
import { isDeskRole } from '../../../shared/api/generated/visitRules';
import type { Notification } from '../../../shared/api/types';
import { useWorkspace } from '../../../store/workspace';
import { useSetNotificationReadMutation } from '../services/notificationsApi';

/** A push carries no `content`. */
type NotificationLink = Pick<Notification, 'id' | 'visitId' | 'read'> &
  Partial<Pick<Notification, 'content'>>;

/** Returns `openNotification`, which marks it read and returns whether it led to a screen. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const { role } = useWorkspace().actor;
  const [setRead] = useSetNotificationReadMutation();

  return function openNotification({ id, visitId, read, content }: NotificationLink): boolean {
    // If this fails, the notification stays unread, which is no reason to interrupt the user.
    if (!read) void setRead({ id, read: true });

    const template = content?.template;
    if (visitId)
      navigation.navigate('VisitDetail', { visitId, isScrolledToThread: template === 'message' });
    else if (template === 'roll_call_started' && isDeskRole(role)) navigation.navigate('RollCall');
    else if (template === 'watchlist_match' && role === 'admin')
      navigation.navigate('WatchlistDecisions');
    else return false;
    return true;
  };
}
