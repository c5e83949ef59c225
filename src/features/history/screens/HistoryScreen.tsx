import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DEVICE_HISTORY_DAYS } from '../../../shared/api/generated/visitRules';
import AppText from '../../../shared/components/AppText';
import AsyncContent from '../../../shared/components/AsyncContent';
import Banner from '../../../shared/components/Banner';
import ListSkeleton from '../../../shared/components/ListSkeleton';
import SearchField from '../../../shared/components/SearchField';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { spacing } from '../../../shared/theme/tokens';
import { useLogExport } from '../../logExport/hooks/useLogExport';
import Screen from '../../shell/components/Screen';
import VisitList from '../../visits/components/VisitList';
import VisitRow from '../../visits/components/VisitRow';
import VisitSplitView from '../../visits/components/VisitSplitView';
import HistoryEmptyState from '../components/HistoryEmptyState';
import HistoryFilters from '../components/HistoryFilters';
import { useHistoryFilter } from '../hooks/useHistoryFilter';
import { useVisitHistory } from '../hooks/useVisitHistory';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const { filter, selection, setSelection, setSearch } = useHistoryFilter();
  const { query, loadNextPage, isOffline, isLoadingOlder, olderFailure, retryOlder } =
    useVisitHistory(filter);
  const logExport = useLogExport(filter);

  const emptyState = (
    <HistoryEmptyState
      selection={selection}
      hasSearch={Boolean(filter.search)}
      onChange={setSelection}
    />
  );
  const footer = (
    <>
      {isLoadingOlder && <ListSkeleton rowCount={2} />}
      {olderFailure && (
        <Stack style={styles.failure}>
          <Banner
            tone="danger"
            icon="error"
            message={t('history.olderFailed')}
            action={{ label: t('common.tryAgain'), onPress: retryOlder }}
          />
        </Stack>
      )}
    </>
  );

  return (
    <Screen title={t('history.title')} actions={logExport.action ? [logExport.action] : []}>
      <Stack isRow={isExpanded} gap="md">
        <Stack isFlexible={isExpanded}>
          <SearchField placeholder={t('history.search')} onSearch={setSearch} />
        </Stack>
        <Stack style={isExpanded && styles.sideFilters}>
          <HistoryFilters selection={selection} onChange={setSelection} />
        </Stack>
      </Stack>
      {isOffline && (
        <AppText variant="caption" color="textSecondary">
          {t('history.offline', { dayCount: DEVICE_HISTORY_DAYS })}
        </AppText>
      )}
      <VisitSplitView defaultVisitId={query.data?.[0]?.id}>
        {({ selectedVisitId, openVisit }) => (
          <AsyncContent query={query}>
            {(visits) => (
              <VisitList
                key={JSON.stringify(filter)}
                visits={visits}
                emptyState={emptyState}
                footer={footer}
                onEndReached={loadNextPage}
                renderRow={(visit) => (
                  <VisitRow
                    visit={visit}
                    hasStatus
                    isSelected={visit.id === selectedVisitId}
                    onPress={() => openVisit(visit.id)}
                  />
                )}
              />
            )}
          </AsyncContent>
        )}
      </VisitSplitView>
      {logExport.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideFilters: { maxWidth: '65%' },
  failure: { padding: spacing.lg },
});
