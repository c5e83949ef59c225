import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import Button from '../../../shared/components/Button';
import EmptyState from '../../../shared/components/EmptyState';
import FailureBanner from '../../../shared/components/FailureBanner';
import ListCardSkeleton from '../../../shared/components/ListCardSkeleton';
import PageScrollView from '../../../shared/components/PageScrollView';
import ListSection from '../../../shared/components/ListSection';
import { useRefetchOnSync } from '../../../store/useRefetchOnSync';
import Screen from '../../shell/components/Screen';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';
import DecisionRow from '../components/DecisionRow';
import { useListWatchlistDecisionsInfiniteQuery } from '../services/watchlistApi';

export default function WatchlistDecisionsScreen() {
  const { t } = useTranslation();
  const query = useListWatchlistDecisionsInfiniteQuery();
  useRefetchOnSync(query);
  const refreshControl = useRefreshControl();
  const decisions = query.data?.pages.flatMap(({ items }) => items);
  return (
    <Screen
      title={t('watchlist.decisions.title')}
      subtitle={t('watchlist.decisions.subtitle')}
      isNarrow
    >
      <AsyncContent query={{ ...query, data: decisions }} skeleton={<ListCardSkeleton />}>
        {(items) => (
          <PageScrollView refreshControl={refreshControl}>
            {items.length === 0 && (
              <EmptyState
                icon="auditLog"
                title={t('watchlist.decisions.emptyTitle')}
                message={t('watchlist.decisions.emptyMessage')}
              />
            )}
            <ListSection>
              {items.map((item) => (
                <DecisionRow key={item.id} item={item} />
              ))}
            </ListSection>
            <FailureBanner failure={query.error} />
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t('watchlist.decisions.loadOlder')}
                isLoading={query.isFetching}
                onPress={query.fetchNextPage}
              />
            )}
          </PageScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
