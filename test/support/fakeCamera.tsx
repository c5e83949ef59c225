// Replaces expo-camera: jest.mock('expo-camera', () => jest.requireActual('../support/fakeCamera'))
import { act, screen } from '@testing-library/react-native';
import type { CameraViewProps } from 'expo-camera';
import { View } from 'react-native';
import { WAIT_OPTIONS } from './renderApp';

const GRANTED_PERMISSION = { granted: true, canAskAgain: true };
let permission = GRANTED_PERMISSION;

afterEach(() => {
  permission = GRANTED_PERMISSION;
});

/** Denies the permission for the rest of the test, so that only Settings can grant it. */
export function denyCameraPermission(): void {
  permission = { granted: false, canAskAgain: false };
}

export async function scanText(text: string): Promise<void> {
  const camera = await screen.findByTestId('camera', {}, WAIT_OPTIONS);
  await act(() => camera.props.onBarcodeScanned({ data: text }));
}

/** @public */
export function useCameraPermissions() {
  return [permission, jest.fn(), jest.fn()];
}

/** @public */
export function CameraView(props: CameraViewProps) {
  return <View {...props} testID="camera" />;
}
