import { createStyles } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';
import { playSelectionHaptic } from '../utils/haptics';
import AppText from './AppText';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  /** Makes the chip one choice of a group. Without it, the chip is a button. */
  isSelected?: boolean;
  onPress(): void;
}

export default function Chip({ label, isSelected, onPress }: ChipProps) {
  const styles = useStyles();
  function handlePress() {
    playSelectionHaptic();
    onPress();
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText
        variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
        color={isSelected ? 'onPrimary' : 'text'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
