import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../shared/components/Card';
import FormScrollView from '../../../shared/components/FormScrollView';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { LocalVisit } from '../../../store/database/visitQueries';
import ModalScreen from '../../shell/components/ModalScreen';
import VisitorSummary from '../../visits/components/VisitorSummary';
import PhotoCapture from './PhotoCapture';

interface VisitPhotoFormProps {
  visit: LocalVisit;
  title: string;
  submitLabel?: string;
  /** The screen closes once it resolves. */
  onSubmit(photoBase64: string): Promise<void>;
}

/** Takes a new photo for a visit that already exists. */
export default function VisitPhotoForm({
  visit,
  title,
  submitLabel,
  onSubmit,
}: VisitPhotoFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [photoBase64, setPhotoBase64] = useState<string | null>(null);
  const submit = useAsyncAction(async () => {
    if (photoBase64 === null) return;
    await onSubmit(photoBase64);
    navigation.goBack();
  });

  return (
    <ModalScreen
      title={title}
      isNarrow
      failure={submit.failure}
      actions={[
        {
          label: submitLabel ?? t('common.save'),
          icon: 'check',
          isDisabled: photoBase64 === null,
          isLoading: submit.isRunning,
          onPress: submit.run,
        },
      ]}
    >
      <FormScrollView>
        <Card>
          <VisitorSummary visit={visit} />
        </Card>
        <PhotoCapture
          photoBase64={photoBase64}
          onChange={setPhotoBase64}
          deniedMessage={t('registration.camera.deniedRequired')}
          style={styles.camera}
        />
      </FormScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ camera: { flexGrow: 1, minHeight: 320 } });
