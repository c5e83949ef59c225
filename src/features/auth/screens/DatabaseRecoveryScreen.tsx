import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { abandonDatabase, restoreSession } from '../../../store/session/openSession';
import WelcomeLayout from '../../shell/components/WelcomeLayout';

export default function DatabaseRecoveryScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useAsyncAction(() => dispatch(restoreSession()));
  const abandon = useAsyncAction((isDeleted: boolean) => dispatch(abandonDatabase({ isDeleted })));

  return (
    <WelcomeLayout title={t('auth.recovery.title')} message={t('auth.recovery.message')}>
      <Stack gap="sm">
        <Button
          icon="retry"
          label={t('common.tryAgain')}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
        <Button
          variant="danger"
          label={t('auth.recovery.reset')}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          variant="text"
          label={t('auth.recovery.otherAccount')}
          onPress={() => abandon.run(false)}
        />
      </Stack>
      {isConfirming && (
        <Dialog
          title={t('auth.recovery.confirmTitle')}
          message={t('auth.recovery.confirmMessage')}
          confirm={{
            label: t('auth.recovery.confirm'),
            variant: 'danger',
            isLoading: abandon.isRunning,
            onPress: () => abandon.run(true),
          }}
          failure={abandon.failure}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </WelcomeLayout>
  );
}
