import { useTranslation } from 'react-i18next';
import { ROLL_CALL_STATUSES } from '../../../shared/api/generated/rollCallRules';
import AppText from '../../../shared/components/AppText';
import Dialog from '../../../shared/components/Dialog';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useCountLocalVisitsQuery } from '../../../store/localQueries';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { startRollCall } from '../services/rollCallThunks';

interface StartRollCallDialogProps {
  onStart?(): void;
  onClose(): void;
}

export default function StartRollCallDialog({ onStart, onClose }: StartRollCallDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const count = useCountLocalVisitsQuery({ statuses: ROLL_CALL_STATUSES }).data;
  const start = useAsyncAction(async () => {
    await dispatch(startRollCall());
    onClose();
    onStart?.();
  });
  return (
    <Dialog
      title={t('rollCall.start.title')}
      message={t(isOffline ? 'rollCall.start.offlineMessage' : 'rollCall.start.message')}
      confirm={{
        label: t('rollCall.start.confirm'),
        variant: 'danger',
        isLoading: start.isRunning,
        onPress: start.run,
      }}
      failure={start.failure}
      onClose={onClose}
    >
      {count !== undefined && (
        <AppText variant="bodyStrong">{t('rollCall.start.visitorCount', { count })}</AppText>
      )}
    </Dialog>
  );
}
