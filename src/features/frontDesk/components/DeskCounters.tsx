import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import CounterCard from '../../../shared/components/CounterCard';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import { STATUS_APPEARANCE } from '../../visits/components/StatusTag';
import type { DeskCounts, DeskView } from '../hooks/useFrontDesk';
import CounterTile from './CounterTile';

interface DeskCountersProps {
  counts: DeskCounts;
  /** Null during a search. */
  selectedView: DeskView | null;
  onSelect(view: DeskView): void;
}

const VIEWS: DeskView[] = ['checked_in', 'pending_approval', 'expected', 'checked_out'];

export default function DeskCounters({ counts, selectedView, onSelect }: DeskCountersProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { requireHostApproval } = useWorkspace().organization;
  const isWaitingShown =
    Boolean(counts.pending_approval) ||
    selectedView === 'pending_approval' ||
    (requireHostApproval && !isCompact);
  const views = VIEWS.filter((view) => view !== 'pending_approval' || isWaitingShown);

  const groupProps = { role: 'radiogroup', 'aria-label': t('frontDesk.counters.title') } as const;
  const getRadioProps = (view: DeskView) => ({
    isSelected: view === selectedView,
    onPress: () => onSelect(view),
  });

  // With large text the tiles scroll: a second row would leave no room for the list.
  if (isCompact)
    return (
      <ScrollView
        {...groupProps}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}
      >
        {views.map((view) => (
          <CounterTile
            key={view}
            {...getRadioProps(view)}
            view={view}
            count={counts[view]}
            style={!isWaitingShown && styles.equalTile}
          />
        ))}
      </ScrollView>
    );
  return (
    <Stack {...groupProps} isRow gap="md">
      {views.map((view) => (
        <CounterCard
          key={view}
          {...getRadioProps(view)}
          {...STATUS_APPEARANCE[view]}
          label={t(`frontDesk.counters.${view}`)}
          value={counts[view]}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginTop: spacing.md, marginHorizontal: -spacing.lg },
  tiles: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  // Three tiles fit a phone at one width. Four fit only at the widths of their labels.
  equalTile: { minWidth: 100 },
});
