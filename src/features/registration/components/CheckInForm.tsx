import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../../shared/components/Banner';
import Card from '../../../shared/components/Card';
import DetailGrid from '../../../shared/components/DetailGrid';
import FormScrollView from '../../../shared/components/FormScrollView';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { formatDayAndTime } from '../../../shared/i18n/formatting';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import ModalScreen from '../../shell/components/ModalScreen';
import VisitorSummary from '../../visits/components/VisitorSummary';
import { useVisitTransition } from '../../visits/hooks/useVisitTransition';
import { useWatchlistCheck } from '../../watchlist/hooks/useWatchlistCheck';
import { useCheckInConfirmation } from '../hooks/useCheckInConfirmation';
import ArrivalHint from './ArrivalHint';
import PhotoCapture from './PhotoCapture';

interface CheckInFormProps {
  visit: LocalVisit;
  /** Taken in the registration form, before the guard found this visit. */
  initialPhotoBase64: string | null;
}

/** Checks in an expected visitor. */
export default function CheckInForm({ visit, initialPhotoBase64 }: CheckInFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organization, namesById } = useWorkspace();
  const now = useCurrentTime();
  const transitionVisit = useVisitTransition();
  const confirmCheckIn = useCheckInConfirmation();
  const { checkWatchlist, watchlistDialog } = useWatchlistCheck();
  const [photoBase64, setPhotoBase64] = useState(initialPhotoBase64);

  const checkIn = useAsyncAction(async () => {
    const outcome = await checkWatchlist(visit);
    if (outcome === 'dismissed') return;
    if (outcome === 'admitted') {
      await transitionVisit(visit, 'check_in', { photoBase64 });
      confirmCheckIn(visit, photoBase64);
    }
    navigation.goBack();
  });

  const isPhotoRequired = organization.photoRequired && !visit.hasPhoto;
  // This form's own check-in also changes the status, just before the screen closes.
  const isChangedElsewhere = visit.status !== 'expected' && !checkIn.isRunning;
  return (
    <ModalScreen
      title={t('registration.checkInTitle')}
      isNarrow
      failure={checkIn.failure}
      actions={[
        {
          label: t('registration.checkInNow'),
          icon: 'check',
          isDisabled: isChangedElsewhere || (isPhotoRequired && photoBase64 === null),
          isLoading: checkIn.isRunning,
          onPress: checkIn.run,
        },
      ]}
    >
      {isChangedElsewhere && (
        <Banner
          tone="warning"
          icon="info"
          message={t('registration.statusChanged', { status: t(`visits.status.${visit.status}`) })}
        />
      )}
      <FormScrollView>
        <Card gap="md">
          <VisitorSummary visit={visit} />
          <DetailGrid
            details={[
              { label: t('visits.fields.purposeId'), value: namesById[visit.purposeId] },
              {
                label: t('visits.fields.expectedAt'),
                value:
                  visit.expectedAt &&
                  formatDayAndTime(visit.expectedAt, organization.timezone, now),
              },
              { label: t('visits.fields.note'), value: visit.note, isFullWidth: true },
            ]}
          />
        </Card>
        {!isChangedElsewhere && (
          <>
            <PhotoCapture
              photoBase64={photoBase64}
              onChange={setPhotoBase64}
              isRequired={isPhotoRequired}
              deniedMessage={t(
                isPhotoRequired
                  ? 'registration.camera.deniedRequired'
                  : 'registration.camera.deniedOptional',
              )}
              style={styles.camera}
            />
            <ArrivalHint hostUserId={visit.hostUserId} departmentId={visit.departmentId} />
          </>
        )}
      </FormScrollView>
      {watchlistDialog}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({ camera: { flexGrow: 1, minHeight: 260 } });
