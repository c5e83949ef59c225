import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Touchable from '../../../shared/components/Touchable';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import type { DeskView } from '../hooks/useFrontDesk';

interface CounterTileProps {
  view: DeskView;
  /** Undefined while it is unknown, which must not look like zero. */
  count: number | undefined;
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A counter on the phone's header. */
export default function CounterTile({ view, count, isSelected, onPress, style }: CounterTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = count ?? '–';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('frontDesk.counterLabel', { label: t(`frontDesk.counters.${view}`), value })}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      <AppText variant="title" color="onHeader">
        {value}
      </AppText>
      <AppText variant="caption" color={isSelected ? 'onHeader' : 'onHeaderSecondary'}>
        {t(`frontDesk.shortCounters.${view}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.headerTile,
  },
  selected: { borderColor: colors.onHeaderSecondary, backgroundColor: colors.headerTileSelected },
}));
