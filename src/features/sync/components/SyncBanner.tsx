import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import { useAppSelector } from '../../../store/hooks';
import { useGetQueueCountsQuery } from '../../../store/localQueries';
import { selectIsOffline } from '../../../store/sync/syncSlice';

export default function SyncBanner() {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { pendingCount = 0 } = useGetQueueCountsQuery().data ?? {};
  if (!isOffline) return null;
  const message =
    pendingCount > 0
      ? t('sync.banner.pending', { count: pendingCount })
      : t('sync.banner.nothingPending');
  return (
    <Banner tone="warning" icon="offline" title={t('sync.banner.offline')} message={message} />
  );
}
