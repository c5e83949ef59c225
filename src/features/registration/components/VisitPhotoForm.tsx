import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../shared/components/Card';
import FormScrollView from '../../../shared/components/FormScrollView';
import ListSkeleton from '../../../shared/components/ListSkeleton';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import type { LocalVisit } from '../../../store/database/visitQueries';
import ModalScreen from '../../shell/components/ModalScreen';
import VisitorSummary from '../../visits/components/VisitorSummary';
import { useGetLocalVisitQuery } from '../../visits/services/visitsApi';
import PhotoCapture from './PhotoCapture';

interface VisitPhotoFormProps {
  visitId: string;
  initialPhotoBase64?: string | null;
  title: string;
  submitLabel?: string;
  isPhotoRequired(visit: LocalVisit): boolean;
  onSubmit(visit: LocalVisit, photoBase64: string | null): Promise<void>;
  /** Shown above the visitor. */
  children?: ReactNode;
}

/** The camera for a visit that already exists. */
export default function VisitPhotoForm({
  visitId,
  initialPhotoBase64 = null,
  title,
  submitLabel,
  isPhotoRequired,
  onSubmit,
  children,
}: VisitPhotoFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useGetLocalVisitQuery(visitId).data?.visit;
  const [photoBase64, setPhotoBase64] = useState(initialPhotoBase64);
  const submit = useAsyncAction(async () => {
    if (visit) await onSubmit(visit, photoBase64);
    navigation.goBack();
  });

  const isDisabled = !visit || (photoBase64 === null && isPhotoRequired(visit));
  return (
    <ModalScreen
      title={title}
      isNarrow
      failure={submit.failure}
      actions={[
        {
          label: submitLabel ?? t('common.save'),
          icon: 'check',
          isDisabled,
          isLoading: submit.isRunning,
          onPress: submit.run,
        },
      ]}
    >
      <FormScrollView>
        {children}
        <Card>{visit ? <VisitorSummary visit={visit} /> : <ListSkeleton rowCount={1} />}</Card>
        <PhotoCapture photoBase64={photoBase64} onChange={setPhotoBase64} style={styles.camera} />
      </FormScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ camera: { flexGrow: 1, minHeight: 320 } });
