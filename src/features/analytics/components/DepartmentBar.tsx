import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import Touchable from '../../../shared/components/Touchable';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';

interface DepartmentBarProps {
  name: string | undefined;
  visitorCount: number;
  /** The count that fills the track. */
  maxCount: number;
  onPress(): void;
}

/** The name has a line of its own, so that a long name or large text is not truncated. */
export default function DepartmentBar({
  name,
  visitorCount,
  maxCount,
  onPress,
}: DepartmentBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('analytics.rowSummary', { name, count: visitorCount })}
      onPress={onPress}
      style={styles.row}
    >
      <Stack isRow gap="md">
        <AppText style={styles.name}>{name}</AppText>
        <AppText variant="bodyStrong" style={styles.count}>
          {t('analytics.number', { value: visitorCount })}
        </AppText>
      </Stack>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * visitorCount) / maxCount}%` }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingVertical: spacing.xs },
  name: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
  track: { borderRadius: radii.pill, backgroundColor: colors.neutralContainer },
  bar: {
    height: spacing.sm,
    minWidth: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
