import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../store/hooks';
import { submitPhoto } from '../../../store/sync/syncThunks';
import VisitLoader from '../components/VisitLoader';
import VisitPhotoForm from '../components/VisitPhotoForm';

export default function RetakePhotoScreen({ route }: StaticScreenProps<{ visitId: string }>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = t('visits.actions.retakePhoto');
  return (
    <VisitLoader visitId={route.params.visitId} title={title}>
      {(visit) => (
        <VisitPhotoForm
          visit={visit}
          title={title}
          onSubmit={(photoBase64) => dispatch(submitPhoto(visit, photoBase64))}
        />
      )}
    </VisitLoader>
  );
}
