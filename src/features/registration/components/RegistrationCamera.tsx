import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../shared/hooks/useLayout';
import { useScrollIntoView } from '../../../shared/hooks/useScrollIntoView';
import { useWorkspace } from '../../../store/workspace';
import PhotoCapture from './PhotoCapture';

interface RegistrationCameraProps {
  photoBase64: string | null;
  onChange(photoBase64: string | null): void;
  /** A check-in was refused for lack of a photo. The camera then scrolls into view. */
  isPhotoMissing: boolean;
}

export default function RegistrationCamera({
  photoBase64,
  onChange,
  isPhotoMissing,
}: RegistrationCameraProps) {
  const { t } = useTranslation();
  const { isExpanded, isCompact } = useLayout();
  const { photoRequired } = useWorkspace().organization;
  const scrollIntoView = useScrollIntoView();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isPhotoMissing && viewRef.current) scrollIntoView(viewRef.current);
  }, [isPhotoMissing, scrollIntoView]);

  const aboveFormStyle = isCompact ? styles.compact : styles.wide;
  return (
    <View ref={viewRef}>
      <PhotoCapture
        photoBase64={photoBase64}
        onChange={onChange}
        isRequired={photoRequired}
        requiredDeniedMessage={t('registration.camera.deniedExpectedOnly')}
        style={isExpanded ? styles.besideForm : aboveFormStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  besideForm: { aspectRatio: 5 / 6 },
  compact: { aspectRatio: 4 / 3 },
  wide: { aspectRatio: 2 },
});
