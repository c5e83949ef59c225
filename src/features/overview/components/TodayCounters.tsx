import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCountLocalVisitsQuery } from '../../../store/localQueries';
import CounterGrid from '../../analytics/components/CounterGrid';
import { STATUS_APPEARANCE } from '../../visits/components/StatusTag';
import { useTodayFilters } from '../hooks/useTodayFilters';

/** Counted on the device, so the figures are available offline. */
export default function TodayCounters() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filters = useTodayFilters();

  const counters = [
    {
      ...STATUS_APPEARANCE.checked_in,
      label: t('overview.counters.onSite'),
      value: useCountLocalVisitsQuery(filters.onSite).data,
      onPress: () => navigation.navigate('FrontDesk', { view: 'checked_in' }),
    },
    {
      icon: 'visitors' as const,
      label: t('overview.counters.arrived'),
      value: useCountLocalVisitsQuery(filters.arrived).data,
      onPress: () => navigation.navigate('History'),
    },
    {
      ...STATUS_APPEARANCE.expected,
      label: t('overview.counters.expected'),
      value: useCountLocalVisitsQuery(filters.expected).data,
      onPress: () => navigation.navigate('FrontDesk', { view: 'expected' }),
    },
    {
      ...STATUS_APPEARANCE.pending_approval,
      label: t('overview.counters.waiting'),
      value: useCountLocalVisitsQuery(filters.waiting).data,
      onPress: () => navigation.navigate('FrontDesk', { view: 'pending_approval' }),
    },
  ];
  return <CounterGrid counters={counters} />;
}
