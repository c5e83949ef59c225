import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import EmptyState from '../../../shared/components/EmptyState';
import Screen from '../../shell/components/Screen';
import VisitList from '../../visits/components/VisitList';
import VisitRow from '../../visits/components/VisitRow';
import VisitSplitView from '../../visits/components/VisitSplitView';
import { usePagedLocalVisits } from '../../visits/hooks/usePagedLocalVisits';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { query, loadNextPage } = usePagedLocalVisits({});
  return (
    <Screen title={t('home.myVisitors')}>
      <VisitSplitView defaultVisitId={query.data?.[0]?.id}>
        {({ selectedVisitId, openVisit }) => (
          <AsyncContent query={query}>
            {(visits) => (
              <VisitList
                visits={visits}
                onEndReached={loadNextPage}
                emptyState={
                  <EmptyState
                    icon="visitors"
                    title={t('home.empty.title')}
                    message={t('home.empty.message')}
                  />
                }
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
    </Screen>
  );
}
