import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../shared/platform/services';
import { useActionListener, useAppDispatch, useAppSelector } from '../../../store/hooks';
import { signedOut } from '../../../store/session/sessionSlice';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { useGetPushPermissionQuery } from '../services/pushPermissionApi';
import { updatePushRegistration } from '../services/pushThunks';

function ignoreError(): void {}

/** Keeps the server's token for this device current. Each return to the foreground retries. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const { data: permission, fulfilledTimeStamp, refetch } = useGetPushPermissionQuery();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  useEffect(() => {
    if (!permission || isOffline) return;
    dispatch(updatePushRegistration(permission === 'granted')).catch(ignoreError);
  }, [dispatch, permission, fulfilledTimeStamp, isOffline]);

  // A sign-out without a connection leaves the session, and so the token, on the server.
  useActionListener(signedOut, () => void push.unregister().catch(ignoreError));
}
