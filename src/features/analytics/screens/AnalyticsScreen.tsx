import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AsyncContent from '../../../shared/components/AsyncContent';
import Banner from '../../../shared/components/Banner';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import ChoiceDialog from '../../../shared/components/ChoiceDialog';
import PageScrollView from '../../../shared/components/PageScrollView';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { sizes } from '../../../shared/theme/tokens';
import { formatLocalDate } from '../../../shared/utils/time';
import { useWorkspace } from '../../../store/workspace';
import Screen from '../../shell/components/Screen';
import { useRefreshControl } from '../../shell/hooks/useRefreshControl';
import AnalyticsReport from '../components/AnalyticsReport';
import { useAnalytics } from '../hooks/useAnalytics';
import type { Analytics } from '../services/analyticsApi';

type FilterName = 'department' | 'period';

const DAY_COUNTS = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;

export default function AnalyticsScreen() {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { departments, namesById } = useWorkspace();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const [departmentId, setDepartmentId] = useState<string>();
  const [openFilter, setOpenFilter] = useState<FilterName | null>(null);
  const { from, to, query } = useAnalytics(dayCount, departmentId);
  const refreshControl = useRefreshControl(query.refetch);

  function createFilterButton(name: FilterName, label: string): ButtonProps {
    return {
      label,
      accessibilityLabel: t(`analytics.filters.${name}Value`, { value: label }),
      icon: name === 'period' ? 'calendar' : 'department',
      variant: 'raised',
      size: 'small',
      style: isCompact ? styles.compactFilter : styles.filter,
      onPress: () => setOpenFilter(name),
    };
  }

  function renderReport(analytics?: Analytics) {
    return (
      <AnalyticsReport
        analytics={analytics}
        onSelectDepartment={(id) => setDepartmentId(id === departmentId ? undefined : id)}
      />
    );
  }

  const allDepartments = t('analytics.filters.allDepartments');
  const filterButtons = [
    createFilterButton('department', (departmentId && namesById[departmentId]) ?? allDepartments),
    createFilterButton('period', t('analytics.filters.lastDays', { count: dayCount })),
  ];

  return (
    <Screen
      title={t('analytics.title')}
      subtitle={t('analytics.range', {
        from: formatLocalDate(from, 'dayMonth'),
        to: formatLocalDate(to, 'dayMonth'),
      })}
      actions={isCompact ? [] : filterButtons}
    >
      <PageScrollView refreshControl={refreshControl}>
        {isCompact && (
          <Stack isRow isWrapping gap="md">
            {filterButtons.map((button) => (
              <Button key={button.icon} {...button} />
            ))}
          </Stack>
        )}
        {query.data && query.error && (
          <Banner
            tone="warning"
            icon="warning"
            message={t('analytics.stale')}
            action={{ label: t('common.tryAgain'), onPress: query.refetch }}
          />
        )}
        <AsyncContent query={query} skeleton={renderReport()}>
          {renderReport}
        </AsyncContent>
      </PageScrollView>
      {openFilter === 'department' && (
        <ChoiceDialog
          title={t('analytics.filters.department')}
          options={[
            { value: undefined, label: allDepartments },
            ...departments.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={departmentId}
          onChange={setDepartmentId}
          onClose={() => setOpenFilter(null)}
        />
      )}
      {openFilter === 'period' && (
        <ChoiceDialog
          title={t('analytics.filters.period')}
          options={DAY_COUNTS.map((count) => ({
            value: count,
            label: t('analytics.filters.lastDays', { count }),
          }))}
          value={dayCount}
          onChange={setDayCount}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { maxWidth: sizes.dialogWidth },
  compactFilter: { flexGrow: 1, maxWidth: '100%' },
});
