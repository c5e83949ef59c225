import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RollCallState } from '../../../shared/api/generated/rollCallRules';
import { DEVICE_HISTORY_DAYS } from '../../../shared/api/generated/visitRules';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import ListSkeleton from '../../../shared/components/ListSkeleton';
import { formatDayAndTime } from '../../../shared/i18n/formatting';
import { mergeById } from '../../../shared/utils/collections';
import { useRefetchOnSync } from '../../../store/useRefetchOnSync';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { formatSafeCount } from '../services/formatReport';
import { useListLocalRollCallsQuery, useListRollCallsInfiniteQuery } from '../services/rollCallApi';
import ReportIcon from './ReportIcon';

/** The device's recent reports at once, and older ones when the server answers. */
export default function PastRollCalls() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useWorkspace().organization;
  const now = useCurrentTime();
  const localRollCalls = useListLocalRollCallsQuery().data ?? [];
  const serverQuery = useListRollCallsInfiniteQuery();
  useRefetchOnSync(serverQuery);
  const rollCalls = mergeById<RollCallState>(
    serverQuery.data?.pages.flatMap(({ items }) => items) ?? [],
    localRollCalls,
  )
    .filter(({ endedAt }) => endedAt !== null)
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));

  return (
    <>
      <ListSection title={t('rollCall.past.title')}>
        {rollCalls.map((rollCall) => (
          <ListRow
            key={rollCall.id}
            title={formatDayAndTime(rollCall.startedAt, timezone, now)}
            subtitle={formatSafeCount(rollCall)}
            leading={<ReportIcon rollCall={rollCall} />}
            onPress={() => navigation.navigate('RollCallReport', { rollCallId: rollCall.id })}
          />
        ))}
        {serverQuery.isLoading && <ListSkeleton rowCount={1} />}
      </ListSection>
      {serverQuery.isSuccess && rollCalls.length === 0 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('rollCall.past.empty')}
        </AppText>
      )}
      {serverQuery.isError && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('rollCall.past.unavailable', { count: DEVICE_HISTORY_DAYS })}
        </AppText>
      )}
      {(serverQuery.hasNextPage || serverQuery.isError) && (
        <Button
          variant="text"
          label={t(serverQuery.isError ? 'common.tryAgain' : 'rollCall.past.loadOlder')}
          isLoading={serverQuery.isFetching}
          onPress={serverQuery.hasNextPage ? serverQuery.fetchNextPage : serverQuery.refetch}
        />
      )}
    </>
  );
}
