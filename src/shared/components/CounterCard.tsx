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
  const { isCompact, isExpanded } = useLayout();
  const isLong = isCompact && String(value).length > MAX_COMPACT_VALUE_LENGTH;
  const iconTile = <IconTile icon={icon} tone={tone} size={isExpanded ? 40 : 36} />;
  // In a narrow card the label needs the whole width, so the icon stands beside the value only.
  const content = (
    <>
      <Stack isFlexible>
        <Stack isRow isWrapping gap="xs">
          <AppText variant={isLong ? 'heading' : 'counter'} style={styles.value}>
            {value}
          </AppText>
          {!isExpanded && iconTile}
        </Stack>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
      </Stack>
      {isExpanded && <View style={styles.icon}>{iconTile}</View>}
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
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary },
  value: { flexGrow: 1, flexShrink: 1 },
  icon: { alignSelf: 'center', marginStart: spacing.xs },
}));
