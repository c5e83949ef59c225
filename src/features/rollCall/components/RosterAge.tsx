import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../../../shared/components/Banner';
import { formatDuration, formatMoment } from '../../../shared/i18n/formatting';
import { spacing } from '../../../shared/theme/tokens';
import { MINUTE_MS } from '../../../shared/utils/time';
import { useAppSelector } from '../../../store/hooks';
import { useGetSyncStateQuery } from '../../../store/localQueries';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';

/** Says how old the list is while the device is offline. */
export default function RosterAge() {
  const { t } = useTranslation();
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  const isOffline = useAppSelector(selectIsOffline);
  const lastSyncAt = useGetSyncStateQuery().data?.lastSyncAt;
  if (!isOffline || !lastSyncAt) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon="offline"
        title={t('rollCall.offline.title')}
        message={t('rollCall.offline.message', {
          time: formatMoment(lastSyncAt, timezone, now),
          age: formatDuration(Math.max(MINUTE_MS, now - Date.parse(lastSyncAt))),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });
