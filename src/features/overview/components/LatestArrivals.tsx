import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../shared/components/EmptyState';
import ListSection from '../../../shared/components/ListSection';
import ListSkeleton from '../../../shared/components/ListSkeleton';
import { useListLocalVisitsQuery } from '../../../store/localQueries';
import VisitRow from '../../visits/components/VisitRow';
import { useTodayFilters } from '../hooks/useTodayFilters';

const MAX_ROW_COUNT = 6;

export default function LatestArrivals() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: visits } = useListLocalVisitsQuery({
    ...useTodayFilters().arrived,
    limit: MAX_ROW_COUNT,
  });

  return (
    <ListSection title={t('overview.arrivals.title')}>
      {!visits && <ListSkeleton />}
      {visits?.length === 0 && (
        <EmptyState
          icon="visitors"
          title={t('overview.arrivals.emptyTitle')}
          message={t('overview.arrivals.emptyMessage')}
        />
      )}
      {visits?.map((visit) => (
        <VisitRow
          key={visit.id}
          visit={visit}
          hasStatus
          onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        />
      ))}
    </ListSection>
  );
}
