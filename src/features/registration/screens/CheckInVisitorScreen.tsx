import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../store/workspace';
import { useVisitTransition } from '../../visits/hooks/useVisitTransition';
import { useWatchlistGate } from '../../watchlist/hooks/useWatchlistGate';
import VisitPhotoForm from '../components/VisitPhotoForm';
import { useCheckInConfirmation } from '../hooks/useCheckInConfirmation';

export default function CheckInVisitorScreen({
  route,
}: StaticScreenProps<{ visitId: string; photoBase64?: string | null }>) {
  const { t } = useTranslation();
  const { photoRequired } = useWorkspace().organization;
  const transitionVisit = useVisitTransition();
  const confirmCheckIn = useCheckInConfirmation();
  const watchlistGate = useWatchlistGate();
  return (
    <VisitPhotoForm
      visitId={route.params.visitId}
      initialPhotoBase64={route.params.photoBase64}
      title={t('registration.checkInTitle')}
      submitLabel={t('registration.checkInNow')}
      isPhotoRequired={(visit) => photoRequired && !visit.hasPhoto}
      onSubmit={async (visit, photoBase64) => {
        const isCheckedIn = await watchlistGate.guardCheckIn(visit, () =>
          transitionVisit(visit, 'check_in', { photoBase64 }),
        );
        if (isCheckedIn) confirmCheckIn(visit, photoBase64);
      }}
    >
      {watchlistGate.dialog}
    </VisitPhotoForm>
  );
}
