import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import Banner from '../../../shared/components/Banner';
import EmptyState from '../../../shared/components/EmptyState';
import ListCardRow from '../../../shared/components/ListCardRow';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { getLocalDate } from '../../../shared/utils/time';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { getDateBounds } from '../../history/services/datePresets';
import Screen from '../../shell/components/Screen';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';
import AuditEntryRow from '../components/AuditEntryRow';
import AuditFilters, { type AuditSelection } from '../components/AuditFilters';
import { useListAuditEntriesInfiniteQuery } from '../services/auditLogApi';

export default function AuditLogScreen() {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const today = getLocalDate(useCurrentTime(), useWorkspace().organization.timezone);
  const [selection, setSelection] = useState<AuditSelection>({});
  const { subject, actorId, period = 'allDates' } = selection;
  const { currentData, error, refetch, fetchNextPage } = useListAuditEntriesInfiniteQuery({
    subject,
    actorId,
    ...getDateBounds(period, today),
  });
  const refreshControl = useRefreshControl(refetch);
  const data = currentData?.pages.flatMap(({ items }) => items);

  const emptyState = Object.values(selection).some(Boolean) ? (
    <EmptyState
      icon="search"
      title={t('auditLog.noMatches.title')}
      message={t('auditLog.noMatches.message')}
      action={{
        label: t('auditLog.noMatches.action'),
        variant: 'secondary',
        onPress: () => setSelection({}),
      }}
    />
  ) : (
    <EmptyState
      icon="auditLog"
      title={t('auditLog.empty.title')}
      message={t('auditLog.empty.message')}
    />
  );

  return (
    <Screen title={t('auditLog.title')} subtitle={t('auditLog.subtitle')} isNarrow>
      <AuditFilters
        selection={selection}
        actorIds={data?.map((entry) => entry.actorId) ?? []}
        onChange={setSelection}
      />
      {data && error && (
        <Banner
          tone="warning"
          icon="error"
          message={t('auditLog.incomplete')}
          action={{ label: t('common.tryAgain'), onPress: refetch }}
        />
      )}
      <AsyncContent query={{ data, error, refetch }} skeleton={<ListCardSkeleton />}>
        {(entries) => (
          <FlashList
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <ListCardRow index={index} rowCount={entries.length}>
                <AuditEntryRow entry={item} />
              </ListCardRow>
            )}
            ListEmptyComponent={emptyState}
            refreshControl={refreshControl}
            // No row is focusable, so keyboard users focus the list to scroll it.
            tabIndex={0}
            onEndReached={() => fetchNextPage()}
            contentContainerStyle={{ paddingBottom }}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
