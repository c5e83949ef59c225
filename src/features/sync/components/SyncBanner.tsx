import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import { useAppSelector } from '../../../store/hooks';
import { useGetQueueCountsQuery } from '../../../store/localQueries';
import { selectHasStorageFailed, selectIsOffline } from '../../../store/sync/syncSlice';

/** Shows nothing while the device is online and the server accepts its changes. */
export default function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSyncScreen = useRoute().name === 'Sync';
  const isOffline = useAppSelector(selectIsOffline);
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const { pendingCount = 0, rejectedCount = 0 } = useGetQueueCountsQuery().data ?? {};
  if (isSyncScreen) return null;

  const openSync = () => navigation.navigate('Sync');
  const detailsAction = { label: t('sync.banner.details'), onPress: openSync };
  return (
    <>
      {hasStorageFailed && (
        <Banner
          tone="danger"
          icon="error"
          title={t('sync.banner.storageFailed')}
          message={t('sync.banner.storageFailedMessage')}
          action={detailsAction}
        />
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="danger"
          icon="error"
          title={t('sync.banner.rejected', { count: rejectedCount })}
          message={t('sync.banner.rejectedMessage', { count: rejectedCount })}
          action={{ label: t('sync.banner.review'), onPress: openSync }}
        />
      )}
      {isOffline && (
        <Banner
          tone="warning"
          icon="offline"
          title={t('sync.banner.offline')}
          message={
            pendingCount > 0
              ? t('sync.banner.pending', { count: pendingCount })
              : t('sync.banner.nothingPending')
          }
          action={detailsAction}
        />
      )}
    </>
  );
}
