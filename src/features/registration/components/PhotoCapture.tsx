import type { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Button from '../../../shared/components/Button';
import Tag from '../../../shared/components/Tag';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useServices } from '../../../shared/platform/services';
import { radii, spacing } from '../../../shared/theme/tokens';
import { capturePhoto } from '../services/capturePhoto';
import CameraFrame from './CameraFrame';

interface PhotoCaptureProps {
  photoBase64: string | null;
  onChange(photoBase64: string | null): void;
  /** Labels the preview until there is a photo. */
  isRequired?: boolean;
  deniedMessage: string;
  style?: StyleProp<ViewStyle>;
}

export default function PhotoCapture({
  photoBase64,
  onChange,
  isRequired,
  deniedMessage,
  style,
}: PhotoCaptureProps) {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const cameraRef = useRef<CameraView>(null);
  const capture = useAsyncAction(async () => {
    if (!cameraRef.current) return;
    onChange(await capturePhoto(cameraRef.current, photoFiles));
    AccessibilityInfo.announceForAccessibility(t('registration.camera.taken'));
  });
  const hasPhoto = photoBase64 !== null;

  return (
    <CameraFrame
      cameraRef={cameraRef}
      deniedMessage={deniedMessage}
      hasCaptureFailed={capture.failure !== null}
      isSwitchHidden={hasPhoto}
      style={style}
      // One button in both states, so that a screen reader's focus stays on it.
      renderControl={(isCameraReady) => (
        <Button
          variant={hasPhoto ? 'onCamera' : 'primary'}
          size={hasPhoto ? 'medium' : 'large'}
          icon={hasPhoto ? 'retry' : 'camera'}
          label={t(hasPhoto ? 'registration.camera.retake' : 'registration.camera.take')}
          isDisabled={!hasPhoto && !isCameraReady}
          isLoading={capture.isRunning}
          onPress={hasPhoto ? () => onChange(null) : capture.run}
          style={styles.button}
        />
      )}
    >
      {/* The camera keeps running under the photo, so that a retake is immediate. */}
      {hasPhoto && (
        <Image
          source={{ uri: `data:image/jpeg;base64,${photoBase64}` }}
          accessibilityLabel={t('registration.camera.photo')}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {isRequired && !hasPhoto && (
        <View style={styles.requiredTag}>
          <Tag tone="warning" icon="camera" label={t('registration.camera.required')} />
        </View>
      )}
    </CameraFrame>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, borderRadius: radii.pill },
  requiredTag: { position: 'absolute', top: spacing.lg, start: spacing.lg },
});
