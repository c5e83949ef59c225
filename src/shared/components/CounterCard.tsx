import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import type { Tone } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { createStyles } from '../theme/ThemeContext';
import { radii, shadows, spacing } from '../theme/tokens';
import AppText from './AppText';
import IconTile from './IconTile';
import Stack from './Stack';
import Touchable from './Touchable';

interface CounterCardProps {
  label: string;
  /** Undefined while it is unknown, which must not look like zero. */
  value: string | number | undefined;
  icon: IconName;
  tone?: Tone;
  isSelected?: boolean;
  onPress?(): void;
}

const MAX_COMPACT_VALUE_LENGTH = 4;

export default function CounterCard({
  label,
  value = '–',
  icon,
  tone,
  isSelected,
  onPress,
}: CounterCardProps) {
  const styles = useStyles();
  const isLong = useLayout().isCompact && String(value).length > MAX_COMPACT_VALUE_LENGTH;
  const content = (
    <>
      <Stack isRow gap="sm">
        <AppText variant={isLong ? 'heading' : 'counter'} style={styles.value}>
          {value}
        </AppText>
        <IconTile icon={icon} tone={tone} size={36} />
      </Stack>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.card}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      style={[styles.card, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary },
  value: { flex: 1 },
}));
