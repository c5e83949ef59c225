import { useImperativeHandle, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../../../shared/hooks/useLayout';
import { useScrollIntoView } from '../../../shared/hooks/useScrollIntoView';
import { useWorkspace } from '../../../store/workspace';
import PhotoCapture from './PhotoCapture';

export interface RegistrationCameraHandle {
  scrollIntoView(): void;
}

interface RegistrationCameraProps {
  ref: Ref<RegistrationCameraHandle>;
  photoBase64: string | null;
  onChange(photoBase64: string | null): void;
}

const MAX_CAMERA_SIZE = 480;

export default function RegistrationCamera({
  ref,
  photoBase64,
  onChange,
}: RegistrationCameraProps) {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const { photoRequired } = useWorkspace().organization;
  const scrollIntoView = useScrollIntoView();
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    scrollIntoView() {
      if (viewRef.current) scrollIntoView(viewRef.current);
    },
  }));

  const renderCamera = (style: StyleProp<ViewStyle>) => (
    <PhotoCapture
      photoBase64={photoBase64}
      onChange={onChange}
      isRequired={photoRequired}
      deniedMessage={t(
        photoRequired
          ? 'registration.camera.deniedExpectedOnly'
          : 'registration.camera.deniedOptional',
      )}
      style={style}
    />
  );
  if (isExpanded) return renderCamera(styles.besideForm);
  return <View ref={viewRef}>{renderCamera(styles.aboveForm)}</View>;
}

const styles = StyleSheet.create({
  // Takes the height that the suggestions leave in the column.
  besideForm: { flexGrow: 1, minHeight: 280, maxHeight: MAX_CAMERA_SIZE },
  // At a tablet's full width it would either crop the face or push the form out of view.
  aboveForm: { width: '100%', maxWidth: MAX_CAMERA_SIZE, aspectRatio: 4 / 3, alignSelf: 'center' },
});
