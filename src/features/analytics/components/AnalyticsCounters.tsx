import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../shared/i18n/formatting';
import type { Analytics } from '../services/analyticsApi';
import CounterGrid from './CounterGrid';

interface AnalyticsCountersProps {
  /** Absent while loading. */
  analytics?: Analytics;
}

export default function AnalyticsCounters({ analytics }: AnalyticsCountersProps) {
  const { t } = useTranslation();
  const { averageDurationSeconds = null, busiestHour = null } = analytics ?? {};
  return (
    <CounterGrid
      counters={[
        {
          label: t('analytics.counters.visitors'),
          value: analytics && t('analytics.number', { value: analytics.visitorCount }),
          icon: 'visitors',
        },
        {
          label: t('analytics.counters.averageDuration'),
          value:
            averageDurationSeconds === null
              ? undefined
              : formatDuration(averageDurationSeconds * 1000),
          icon: 'duration',
        },
        {
          label: t('analytics.counters.busiestHour'),
          value:
            busiestHour === null
              ? undefined
              : t('analytics.hourRange', { start: busiestHour, end: busiestHour + 1 }),
          icon: 'trend',
        },
        {
          label: t('analytics.counters.onSite'),
          value: analytics?.onSiteCount,
          icon: 'onSite',
          tone: 'success',
        },
      ]}
    />
  );
}
