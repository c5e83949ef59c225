import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import CounterCard from '../../../shared/components/CounterCard';
import Stack from '../../../shared/components/Stack';
import Touchable from '../../../shared/components/Touchable';
import { useLayout } from '../../../shared/hooks/useLayout';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import { STATUS_APPEARANCE } from '../../visits/components/StatusTag';
import type { DeskCounts, DeskView } from '../hooks/useFrontDesk';

interface DeskCountersProps {
  counts: DeskCounts;
  selectedView: DeskView;
  onSelect(view: DeskView): void;
}

const VIEWS: DeskView[] = ['checked_in', 'pending_approval', 'expected', 'checked_out'];

export default function DeskCounters({ counts, selectedView, onSelect }: DeskCountersProps) {
  const { t } = useTranslation();
  const styles = useStyles();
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
        const label = t(`frontDesk.counters.${view}`);
        const isSelected = view === selectedView;
        if (!isCompact)
          return (
            <CounterCard
              key={view}
              {...STATUS_APPEARANCE[view]}
              label={label}
              value={counts[view]}
              isSelected={isSelected}
              onPress={() => onSelect(view)}
            />
          );
        return (
          <Touchable
            key={view}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}: ${counts[view] ?? '–'}`}
            onPress={() => onSelect(view)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <AppText variant="title" color="onHeader">
              {counts[view] ?? '–'}
            </AppText>
            <AppText variant="caption" color={isSelected ? 'onHeader' : 'onHeaderSecondary'}>
              {t(`frontDesk.shortCounters.${view}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  tiles: { flexWrap: 'wrap', alignItems: 'stretch', marginTop: spacing.md },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.headerTile,
  },
  selectedTile: { backgroundColor: colors.headerTileSelected },
}));
