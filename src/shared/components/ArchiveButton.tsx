import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import AppText from './AppText';
import Button from './Button';
import FailureBanner from './FailureBanner';
import Stack from './Stack';

interface ArchiveButtonProps {
  /** What archiving does, or why it is disabled. */
  hint?: string;
  isDisabled?: boolean;
  onArchive(): Promise<unknown>;
}

/** Asks for no confirmation, because ArchivedSection restores the item with one tap. */
export default function ArchiveButton({ hint, isDisabled, onArchive }: ArchiveButtonProps) {
  const { t } = useTranslation();
  const archive = useAsyncAction(onArchive);
  return (
    <Stack gap="xs">
      <Button
        variant="secondary"
        icon="archive"
        label={t('common.archive')}
        isDisabled={isDisabled}
        isLoading={archive.isRunning}
        onPress={archive.run}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {hint ?? t('common.archivedHint')}
      </AppText>
      <FailureBanner failure={archive.failure} />
    </Stack>
  );
}
