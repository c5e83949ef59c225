import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDateRange, getLocalDate } from '../../../shared/utils/time';
import { useCountLocalVisitsQuery } from '../../../store/localQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import CounterGrid from '../../analytics/components/CounterGrid';
import { STATUS_APPEARANCE } from '../../visits/components/StatusTag';

/** Counted on the device, so the figures hold offline. */
export default function TodayCounters() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useWorkspace().organization;
  const today = getLocalDate(useCurrentTime(), timezone);
  const visitRange = getDateRange(today, today, timezone);

  const counters = [
    {
      ...STATUS_APPEARANCE.checked_in,
      label: t('overview.counters.onSite'),
      value: useCountLocalVisitsQuery({ statuses: ['checked_in'] }).data,
    },
    {
      icon: 'visitors' as const,
      label: t('overview.counters.arrived'),
      value: useCountLocalVisitsQuery({ statuses: ['checked_in', 'checked_out'], visitRange }).data,
    },
    {
      ...STATUS_APPEARANCE.expected,
      label: t('overview.counters.expected'),
      value: useCountLocalVisitsQuery({ statuses: ['expected'], visitRange }).data,
    },
    {
      ...STATUS_APPEARANCE.pending_approval,
      label: t('overview.counters.waiting'),
      value: useCountLocalVisitsQuery({ statuses: ['pending_approval'] }).data,
    },
  ];
  const onPress = () => navigation.navigate('FrontDesk');
  return <CounterGrid counters={counters.map((counter) => ({ ...counter, onPress }))} />;
}
