import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import FailureBanner from '../../../shared/components/FailureBanner';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useAppDispatch } from '../../../store/hooks';
import { closeSession, flushQueues } from '../../../store/session/closeSession';

/** Sends the queue first. If that fails, it explains the cost of signing out and asks. */
export default function SignOutButton({ variant = 'danger' }: Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [warning, setWarning] = useState<{ unsentCount: number; isOffline: boolean } | null>(null);
  const signOut = useAsyncAction(() => dispatch(closeSession('requested')));
  const prepare = useAsyncAction(async () => {
    const result = await dispatch(flushQueues());
    if (result.isOffline || result.unsentCount > 0) setWarning(result);
    else await dispatch(closeSession('requested'));
  });

  const paragraphs = warning && [
    warning.unsentCount > 0 && t('auth.signOut.unsent', { count: warning.unsentCount }),
    warning.isOffline && t('auth.signOut.offline'),
  ];
  return (
    <>
      <FailureBanner failure={prepare.failure} />
      <Button
        variant={variant}
        icon="signOut"
        label={t('auth.signOut.action')}
        isLoading={prepare.isRunning}
        onPress={prepare.run}
      />
      {paragraphs && (
        <Dialog
          title={t('auth.signOut.title')}
          message={paragraphs.filter(Boolean).join('\n\n')}
          cancelLabel={t('auth.signOut.stay')}
          confirm={{
            label: t('auth.signOut.confirm'),
            variant: 'danger',
            isLoading: signOut.isRunning,
            onPress: signOut.run,
          }}
          failure={signOut.failure}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
