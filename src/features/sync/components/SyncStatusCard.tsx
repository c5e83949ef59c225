import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import IconTile from '../../../shared/components/IconTile';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useLayout } from '../../../shared/hooks/useLayout';
import { formatDayAndTime } from '../../../shared/i18n/formatting';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useGetQueueCountsQuery, useGetSyncStateQuery } from '../../../store/localQueries';
import { selectHasStorageFailed, selectIsOffline } from '../../../store/sync/syncSlice';
import { requestSync } from '../../../store/sync/syncThunks';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';

const STATUS_STYLES = {
  storageFailed: { icon: 'error', tone: 'danger' },
  offline: { icon: 'offline', tone: 'warning' },
  rejected: { icon: 'error', tone: 'danger' },
  syncing: { icon: 'sync', tone: 'primary' },
  synced: { icon: 'synced', tone: 'success' },
  organizationSynced: { icon: 'synced', tone: 'success' },
} as const;

function useSyncStatus(hasOtherQueues: boolean): keyof typeof STATUS_STYLES {
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const isOffline = useAppSelector(selectIsOffline);
  const { pendingCount = 0, rejectedCount = 0 } = useGetQueueCountsQuery().data ?? {};
  if (hasStorageFailed) return 'storageFailed';
  if (isOffline) return 'offline';
  if (rejectedCount > 0) return 'rejected';
  if (pendingCount > 0) return 'syncing';
  return hasOtherQueues ? 'organizationSynced' : 'synced';
}

export default function SyncStatusCard({ hasOtherQueues }: { hasOtherQueues: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isCompact } = useLayout();
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  const status = useSyncStatus(hasOtherQueues);
  const lastSyncAt = useGetSyncStateQuery().data?.lastSyncAt;
  const sync = useAsyncAction(() => dispatch(requestSync()));

  const syncButton = (
    <Button
      variant="secondary"
      icon="sync"
      label={t('sync.syncNow')}
      isLoading={sync.isRunning}
      onPress={sync.run}
    />
  );
  return (
    <Card gap="lg">
      <Stack isRow gap="lg">
        <IconTile {...STATUS_STYLES[status]} size={56} />
        <Stack isFlexible aria-live="polite">
          <AppText variant="heading">{t(`sync.status.${status}`)}</AppText>
          <AppText color="textSecondary">
            {lastSyncAt
              ? t('sync.status.lastSync', { time: formatDayAndTime(lastSyncAt, timezone, now) })
              : t('sync.status.neverSynced')}
          </AppText>
        </Stack>
        {!isCompact && syncButton}
      </Stack>
      {(status === 'offline' || status === 'storageFailed') && (
        <AppText color="textSecondary">{t(`sync.status.${status}Hint`)}</AppText>
      )}
      {isCompact && syncButton}
    </Card>
  );
}
