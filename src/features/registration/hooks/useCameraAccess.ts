import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Requests the permission on first use, and reads it again on return from Settings. */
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
  // One CameraView at a time: on Android, each unbinds every other when it mounts or unmounts.
  const isCameraActive = useIsFocused() && permission?.granted === true;
  return { permission, requestPermission, isCameraActive };
}
