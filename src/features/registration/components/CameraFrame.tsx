import { CameraView, type CameraViewProps } from 'expo-camera';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Banner from '../../../shared/components/Banner';
import Button from '../../../shared/components/Button';
import Stack from '../../../shared/components/Stack';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { changePreferences } from '../../../store/preferencesThunks';
import { useCameraAccess } from '../hooks/useCameraAccess';
import CameraPermissionPrompt from './CameraPermissionPrompt';

interface CameraFrameProps extends Pick<
  CameraViewProps,
  'barcodeScannerSettings' | 'onBarcodeScanned'
> {
  cameraRef?: Ref<CameraView>;
  /** What the user can do without the camera permission. */
  deniedMessage: string;
  hasCaptureFailed?: boolean;
  isSwitchHidden?: boolean;
  /** Rendered beside the button that switches the camera. */
  renderControl(isCameraReady: boolean): ReactNode;
  style?: StyleProp<ViewStyle>;
  promptStyle?: StyleProp<ViewStyle>;
  /** Drawn over the preview. */
  children: ReactNode;
}

/** The camera's preview and controls, or the prompt for its permission. */
export default function CameraFrame({
  cameraRef,
  deniedMessage,
  hasCaptureFailed,
  isSwitchHidden,
  renderControl,
  style,
  promptStyle,
  children,
  ...scannerProps
}: CameraFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const facing = useAppSelector(({ preferences }) => preferences.cameraFacing);
  const { permission, requestPermission, isCameraActive } = useCameraAccess();
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');

  if (permission && !permission.granted) {
    return (
      <View style={promptStyle}>
        <CameraPermissionPrompt
          message={deniedMessage}
          canAskAgain={permission.canAskAgain}
          onRequest={requestPermission}
        />
      </View>
    );
  }

  return (
    <View style={[styles.frame, style]}>
      {isCameraActive && (
        <CameraView
          {...scannerProps}
          ref={cameraRef}
          facing={facing}
          onCameraReady={() => setCameraState('ready')}
          onMountError={() => setCameraState('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
      {(hasCaptureFailed || cameraState === 'failed') && (
        <Banner tone="danger" icon="error" message={t('registration.camera.failed')} />
      )}
      <Stack isRow gap="sm" style={styles.controls}>
        {renderControl(cameraState === 'ready')}
        {!isSwitchHidden && (
          <Button
            variant="onCamera"
            size="large"
            icon="flipCamera"
            isIconOnly
            label={t('registration.camera.switch')}
            onPress={() =>
              dispatch(changePreferences({ cameraFacing: facing === 'back' ? 'front' : 'back' }))
            }
            style={styles.switchButton}
          />
        )}
      </Stack>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.headerEnd,
  },
  controls: { justifyContent: 'center' },
  switchButton: { borderRadius: radii.pill },
}));
