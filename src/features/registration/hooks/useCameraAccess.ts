import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera on first use, and reads the answer again on return from Settings. */
export function useCameraAccess() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshPermission(),
    );
    return () => subscription.remove();
  }, [refreshPermission]);
  return { permission, requestPermission };
}
