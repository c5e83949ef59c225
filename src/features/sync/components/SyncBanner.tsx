import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import { useAppSelector } from '../../../store/hooks';
import { useGetQueueCountsQuery } from '../../../store/localQueries';
import { selectHasStorageFailed, selectIsOffline } from '../../../store/sync/syncSlice';

/** These screens read from or write to the server directly, so nothing on them is queued. */
const ONLINE_ONLY_ROUTES: (keyof ReactNavigation.RootParamList)[] = [
  'Analytics',
  'AuditLog',
  'Departments',
  'FindVisitorToErase',
  'Members',
  'Privacy',
  'Profile',
  'Settings',
  'Subscription',
  'VisitOptions',
  'Watchlist',
  'WatchlistDecisions',
];

/** Shows nothing while the device is online and the server accepts its changes. */
export default function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeName = useRoute().name;
  const isOffline = useAppSelector(selectIsOffline);
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const { pendingCount = 0, rejectedCount = 0 } = useGetQueueCountsQuery().data ?? {};
  if (routeName === 'Sync') return null;

  function getOfflineMessage(): string {
    if (ONLINE_ONLY_ROUTES.some((name) => name === routeName)) return t('sync.banner.onlineOnly');
    return pendingCount > 0
      ? t('sync.banner.pending', { count: pendingCount })
      : t('sync.banner.nothingPending');
  }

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
          message={getOfflineMessage()}
          action={detailsAction}
        />
      )}
    </>
  );
}
