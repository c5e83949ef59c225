import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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

  return (
    <Stack
      isRow
      gap={isCompact ? 'sm' : 'md'}
      role="radiogroup"
      aria-label={t('frontDesk.counters.title')}
      style={isCompact && styles.tiles}
    >
      {views.map((view) => {
        const radioProps = { isSelected: view === selectedView, onPress: () => onSelect(view) };
        return isCompact ? (
          <CounterTile
            key={view}
            {...radioProps}
            view={view}
            count={counts[view]}
            style={!isWaitingShown && styles.equalTile}
          />
        ) : (
          <CounterCard
            key={view}
            {...radioProps}
            {...STATUS_APPEARANCE[view]}
            label={t(`frontDesk.counters.${view}`)}
            value={counts[view]}
          />
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap', alignItems: 'stretch', marginTop: spacing.md },
  // Four tiles fit a phone only at the widths of their labels.
  equalTile: { minWidth: '31%' },
});
