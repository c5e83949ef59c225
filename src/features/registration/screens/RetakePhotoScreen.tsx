import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../store/hooks';
import { submitPhoto } from '../../../store/sync/syncThunks';
import VisitPhotoForm from '../components/VisitPhotoForm';

export default function RetakePhotoScreen({ route }: StaticScreenProps<{ visitId: string }>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <VisitPhotoForm
      visitId={route.params.visitId}
      title={t('visits.actions.retakePhoto')}
      isPhotoRequired={() => true}
      onSubmit={async (visit, photoBase64) => {
        if (photoBase64) await dispatch(submitPhoto(visit, photoBase64));
      }}
    />
  );
}
