import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { PushTarget } from '../../../shared/platform/push';
import { useServices } from '../../../shared/platform/services';
import { useAppDispatch } from '../../../store/hooks';
import { activateOrganization } from '../../../store/session/profileThunks';
import { useWorkspace } from '../../../store/workspace';
import { useOpenNotification } from './useOpenNotification';

/** Opens what a tapped push is about. */
export function usePushTaps(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { push } = useServices();
  const { organization, profile } = useWorkspace();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent(({ orgId, userId, notificationId, visitId }: PushTarget) => {
    const isReachable =
      userId === profile.userId &&
      profile.memberships.some((membership) => membership.orgId === orgId && membership.accepted);
    // The switch mounts this hook again, which then receives the uncleared tap.
    if (isReachable && orgId !== organization.id) return void dispatch(activateOrganization(orgId));

    push.clearTap();
    if (isReachable && !openNotification({ id: notificationId, visitId, read: false }))
      navigation.navigate('Notifications');
  });

  useEffect(() => push.subscribeToTaps((target) => handleTap(target)), [push]);
}
