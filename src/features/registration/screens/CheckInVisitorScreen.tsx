import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../store/workspace';
import { useVisitTransition } from '../../visits/hooks/useVisitTransition';
import VisitPhotoForm from '../components/VisitPhotoForm';
import { useCheckInConfirmation } from '../hooks/useCheckInConfirmation';

export default function CheckInVisitorScreen({ route }: StaticScreenProps<{ visitId: string }>) {
  const { t } = useTranslation();
  const { photoRequired } = useWorkspace().organization;
  const transitionVisit = useVisitTransition();
  const confirmCheckIn = useCheckInConfirmation();
  return (
    <VisitPhotoForm
      visitId={route.params.visitId}
      title={t('registration.checkInTitle')}
      submitLabel={t('registration.checkInNow')}
      isPhotoRequired={(visit) => photoRequired && !visit.hasPhoto}
      onSubmit={async (visit, photoBase64) => {
        await transitionVisit(visit, 'check_in', { photoBase64 });
        confirmCheckIn(visit);
      }}
    />
  );
}
