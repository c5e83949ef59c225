import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import Dialog from '../../../shared/components/Dialog';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import type { RollCallWithVisits } from '../services/rollCallApi';
import { endRollCall } from '../services/rollCallThunks';

interface EndRollCallDialogProps {
  active: RollCallWithVisits;
  notFoundCount: number;
  onClose(): void;
}

export default function EndRollCallDialog({
  active,
  notFoundCount,
  onClose,
}: EndRollCallDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const end = useAsyncAction(async () => {
    await dispatch(endRollCall(active));
    onClose();
    navigation.navigate('RollCallReport', { rollCallId: active.rollCall.id });
  });
  return (
    <Dialog
      title={t('rollCall.end.title')}
      message={t('rollCall.end.message')}
      cancelLabel={t('rollCall.end.cancel')}
      confirm={{
        label: t('rollCall.end.confirm'),
        variant: notFoundCount > 0 ? 'danger' : 'primary',
        isLoading: end.isRunning,
        onPress: end.run,
      }}
      failure={end.failure}
      onClose={onClose}
    >
      {notFoundCount > 0 && (
        <Banner
          tone="danger"
          icon="warning"
          message={t('rollCall.end.warning', { count: notFoundCount })}
        />
      )}
    </Dialog>
  );
}
