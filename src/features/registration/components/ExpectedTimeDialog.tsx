import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../../shared/components/Dialog';
import { useCurrentTime } from '../../../store/workspace';
import ExpectedTimeField, {
  getDefaultExpectedTime,
  isExpectedTimeValid,
} from './ExpectedTimeField';

interface ExpectedTimeDialogProps {
  onConfirm(expectedAt: string): void;
  onClose(): void;
}

export default function ExpectedTimeDialog({ onConfirm, onClose }: ExpectedTimeDialogProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [expectedAt, setExpectedAt] = useState(getDefaultExpectedTime(now));
  return (
    <Dialog
      title={t('registration.expectedTitle')}
      confirm={{
        label: t('common.save'),
        isDisabled: !isExpectedTimeValid(expectedAt, now),
        onPress: () => onConfirm(expectedAt),
      }}
      onClose={onClose}
    >
      <ExpectedTimeField value={expectedAt} onChange={setExpectedAt} />
    </Dialog>
  );
}
