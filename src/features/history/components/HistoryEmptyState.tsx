import { useTranslation } from 'react-i18next';
import EmptyState from '../../../shared/components/EmptyState';
import type { HistorySelection } from '../hooks/useHistoryFilter';

interface HistoryEmptyStateProps {
  selection: HistorySelection;
  hasSearch: boolean;
  onChange(selection: HistorySelection): void;
}

/** Offers to widen the selection: first its dates, and then its other filters. */
export default function HistoryEmptyState({
  selection,
  hasSearch,
  onChange,
}: HistoryEmptyStateProps) {
  const { t } = useTranslation();
  const { dates, status, departmentId } = selection;
  const hasFilter = status !== undefined || departmentId !== undefined;

  function getReason() {
    if (hasFilter || hasSearch) return 'filtered';
    return dates === 'today' || dates === 'allDates' ? dates : 'dates';
  }

  function getAction() {
    if (dates !== 'allDates')
      return {
        label: t('history.showAllDates'),
        onPress: () => onChange({ ...selection, dates: 'allDates' }),
      };
    if (hasFilter) return { label: t('history.clearFilters'), onPress: () => onChange({ dates }) };
    return undefined;
  }

  const reason = getReason();
  const action = getAction();
  return (
    <EmptyState
      icon={reason === 'filtered' ? 'search' : 'visitors'}
      tone="neutral"
      title={t(`history.empty.${reason}.title`)}
      message={t(`history.empty.${reason}.message`)}
      action={action && { ...action, variant: 'secondary' }}
    />
  );
}
