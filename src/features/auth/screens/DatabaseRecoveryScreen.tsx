import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import Button from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import FailureBanner from '../../../shared/components/FailureBanner';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import {
  discardCredentials,
  resetDatabase,
  restoreSession,
} from '../../../store/session/openSession';
import WelcomeLayout from '../../shell/components/WelcomeLayout';

export default function DatabaseRecoveryScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const retry = useAsyncAction(async () => {
    await dispatch(restoreSession());
    // A successful attempt has replaced this screen.
    setHasRetryFailed(true);
  });
  const reset = useAsyncAction(() => dispatch(resetDatabase()));
  const changeAccount = useAsyncAction(() => dispatch(discardCredentials()));

  return (
    <WelcomeLayout title={t('auth.recovery.title')} message={t('auth.recovery.message')}>
      {(hasRetryFailed || retry.failure) && (
        <Banner tone="danger" icon="error" message={t('auth.recovery.retryFailed')} />
      )}
      <FailureBanner failure={changeAccount.failure} />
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
          onPress={changeAccount.run}
        />
      </Stack>
      {isConfirming && (
        <Dialog
          title={t('auth.recovery.confirmTitle')}
          message={t('auth.recovery.confirmMessage')}
          confirm={{
            label: t('auth.recovery.confirm'),
            variant: 'danger',
            isLoading: reset.isRunning,
            onPress: reset.run,
          }}
          failure={reset.failure}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </WelcomeLayout>
  );
}
