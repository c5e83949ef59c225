import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useToast } from '../../../shared/components/ToastProvider';
import { useServices } from '../../../shared/platform/services';
import { playSuccessHaptic } from '../../../shared/utils/haptics';
import { useActionListener } from '../../../store/hooks';
import { useGetSyncStateQuery } from '../../../store/localQueries';
import { notificationReceived } from '../../../store/sync/syncSlice';
import { useWorkspace } from '../../../store/workspace';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { usePushTaps } from '../hooks/usePushTaps';
import { describeNotification } from '../services/describeNotification';

const ALERT_DURATION_MS = 8000;

/** In-app alerts, the icon badge and push handling, on whichever screen is open. */
export default function NotificationEffects() {
  const navigation = useNavigation();
  const { push } = useServices();
  const showToast = useToast();
  const openNotification = useOpenNotification();
  const orgId = useWorkspace().organization.id;
  const unreadCount = useGetSyncStateQuery().data?.unreadCount;

  usePushRegistration();
  usePushTaps();

  // The toast below takes the place of the system banner.
  useEffect(() => push.muteOrganization(orgId), [push, orgId]);

  useEffect(() => {
    if (unreadCount !== undefined) void push.setBadgeCount(unreadCount);
  }, [push, unreadCount]);

  useActionListener(notificationReceived, (notification) => {
    const { detail, ...appearance } = describeNotification(notification);
    playSuccessHaptic();
    showToast({
      ...appearance,
      message: detail,
      durationMs: ALERT_DURATION_MS,
      onPress() {
        if (!openNotification(notification)) navigation.navigate('Notifications');
      },
    });
  });

  return null;
}
