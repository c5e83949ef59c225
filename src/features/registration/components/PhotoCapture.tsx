import { CameraView, type CameraType } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Banner from '../../../shared/components/Banner';
import Button from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/platform/services';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { capturePhoto } from '../services/capturePhoto';
import CameraPermissionPrompt from './CameraPermissionPrompt';

interface PhotoCaptureProps {
  photoBase64: string | null;
  onChange(photoBase64: string | null): void;
  style?: StyleProp<ViewStyle>;
}

export default function PhotoCapture({ photoBase64, onChange, style }: PhotoCaptureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photoFiles } = useServices();
  const { photoRequired } = useWorkspace().organization;
  const { permission, requestPermission, isCameraActive } = useCameraAccess();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const capture = useAsyncAction(async () => {
    if (cameraRef.current) onChange(await capturePhoto(cameraRef.current, photoFiles));
  });

  if (permission && !permission.granted) {
    const message = t(
      photoRequired ? 'registration.camera.deniedRequired' : 'registration.camera.deniedOptional',
    );
    return (
      <Card style={styles.prompt}>
        <CameraPermissionPrompt
          message={message}
          canAskAgain={permission.canAskAgain}
          onRequest={requestPermission}
        />
      </Card>
    );
  }

  return (
    <View style={[styles.frame, style]}>
      {/* The camera keeps running under the photo, so that a retake is immediate. */}
      {isCameraActive && (
        <CameraView
          ref={cameraRef}
          facing={facing}
          onCameraReady={() => setCameraState('ready')}
          onMountError={() => setCameraState('failed')}
          style={StyleSheet.absoluteFill}
        />
      )}
      {photoBase64 && (
        <Image
          source={{ uri: `data:image/jpeg;base64,${photoBase64}` }}
          accessibilityLabel={t('registration.camera.photo')}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {(capture.failure || cameraState === 'failed') && (
        <Banner tone="danger" icon="error" message={t('registration.camera.failed')} />
      )}
      <Stack isRow gap="sm" style={styles.controls}>
        {photoBase64 ? (
          <Button
            variant="onCamera"
            icon="flipCamera"
            label={t('registration.camera.retake')}
            onPress={() => onChange(null)}
            style={styles.button}
          />
        ) : (
          <>
            <Button
              size="large"
              icon="camera"
              label={t('registration.camera.take')}
              isDisabled={cameraState !== 'ready'}
              isLoading={capture.isRunning}
              onPress={capture.run}
              style={styles.button}
            />
            <Button
              variant="onCamera"
              size="large"
              icon="flipCamera"
              isIconOnly
              label={t('registration.camera.switch')}
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
              style={styles.button}
            />
          </>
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
  prompt: { padding: 0 },
  controls: { justifyContent: 'center' },
  button: { borderRadius: radii.pill },
}));
