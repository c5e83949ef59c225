import { useTranslation } from 'react-i18next';
import Dialog from '../../../shared/components/Dialog';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useDeleteWatchlistEntryMutation, type WatchlistEntry } from '../services/watchlistApi';

interface DeleteEntryDialogProps {
  entry: WatchlistEntry;
  onDelete(): void;
  onClose(): void;
}

export default function DeleteEntryDialog({ entry, onDelete, onClose }: DeleteEntryDialogProps) {
  const { t } = useTranslation();
  const [deleteEntry] = useDeleteWatchlistEntryMutation();
  const deletion = useAsyncAction(async () => {
    await deleteEntry(entry.id).unwrap();
    onClose();
    onDelete();
  });
  return (
    <Dialog
      title={t('watchlist.remove.title', { name: entry.name })}
      message={t('watchlist.remove.message')}
      confirm={{
        label: t('watchlist.remove.confirm'),
        variant: 'danger',
        isLoading: deletion.isRunning,
        onPress: deletion.run,
      }}
      failure={deletion.failure}
      onClose={onClose}
    />
  );
}
