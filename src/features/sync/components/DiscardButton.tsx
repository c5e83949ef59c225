import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import Dialog from '../../../shared/components/Dialog';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';

interface DiscardButtonProps extends Pick<ButtonProps, 'accessibilityLabel' | 'style'> {
  title: string;
  /** What will be lost. */
  message: string;
  onDiscard(): Promise<void>;
}

export default function DiscardButton({
  title,
  message,
  onDiscard,
  ...buttonProps
}: DiscardButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useAsyncAction(async () => {
    await onDiscard();
    setIsConfirming(false);
  });
  const label = t('sync.actions.discard');
  return (
    <>
      <Button
        {...buttonProps}
        variant="neutral"
        size="small"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={title}
          message={message}
          cancelLabel={t('sync.discard.keep')}
          confirm={{ label, variant: 'danger', isLoading: discard.isRunning, onPress: discard.run }}
          failure={discard.failure}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
