import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { VISIT_STATUSES } from '../../../shared/api/generated/visitRules';
import { useLayout } from '../../../shared/hooks/useLayout';
import { spacing } from '../../../shared/theme/tokens';
import { formatLocalDate } from '../../../shared/utils/time';
import { useWorkspace } from '../../../store/workspace';
import type { HistorySelection } from '../hooks/useHistoryFilter';
import type { DateSelection } from '../services/datePresets';
import ChoiceFilter from './ChoiceFilter';
import DateRangeDialog from './DateRangeDialog';
import FilterButton from './FilterButton';

interface HistoryFiltersProps {
  selection: HistorySelection;
  onChange(selection: HistorySelection): void;
}

function formatDates(dates: DateSelection, t: TFunction): string {
  if (typeof dates === 'string') return t(`history.presets.${dates}`);
  const to = formatLocalDate(dates.to, 'fullDate');
  if (dates.from === dates.to) return to;
  const isSameYear = dates.from.slice(0, 4) === dates.to.slice(0, 4);
  return t('history.dateRange', {
    from: formatLocalDate(dates.from, isSameYear ? 'dayMonth' : 'fullDate'),
    to,
  });
}

export default function HistoryFilters({ selection, onChange }: HistoryFiltersProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { departments } = useWorkspace();
  const [isChoosingDates, setIsChoosingDates] = useState(false);

  function selectDates(dates: DateSelection) {
    onChange({ ...selection, dates });
    setIsChoosingDates(false);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, isCompact && styles.compactBar]}
      contentContainerStyle={[styles.buttons, isCompact && styles.compactButtons]}
    >
      <FilterButton
        name={t('history.dates')}
        value={formatDates(selection.dates, t)}
        onPress={() => setIsChoosingDates(true)}
      />
      <ChoiceFilter
        name={t('history.status')}
        options={VISIT_STATUSES.map((value) => ({ value, label: t(`visits.status.${value}`) }))}
        value={selection.status}
        onChange={(status) => onChange({ ...selection, status })}
      />
      <ChoiceFilter
        name={t('visits.fields.departmentId')}
        options={departments.map(({ id, name }) => ({ value: id, label: name }))}
        value={selection.departmentId}
        onChange={(departmentId) => onChange({ ...selection, departmentId })}
      />
      {isChoosingDates && (
        <DateRangeDialog
          selection={selection.dates}
          onSelect={selectDates}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  buttons: { gap: spacing.sm },
  // The negative margin lets the buttons scroll to the edge of a phone's screen.
  compactBar: { marginHorizontal: -spacing.lg },
  compactButtons: { paddingHorizontal: spacing.lg },
});
