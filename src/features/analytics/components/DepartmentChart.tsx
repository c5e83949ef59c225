import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import Touchable from '../../../shared/components/Touchable';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import type { Analytics } from '../services/analyticsApi';

interface DepartmentChartProps {
  rows: Analytics['byDepartment'];
  onSelect(departmentId: string): void;
}

const COLLAPSED_ROW_COUNT = 6;

export default function DepartmentChart({ rows, onSelect }: DepartmentChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { namesById } = useWorkspace();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const maxCount = rows[0]?.visitorCount ?? 1;

  return (
    <View>
      {shownRows.map(({ id, visitorCount }) => (
        <Touchable
          key={id}
          aria-label={t('analytics.rowSummary', { name: namesById[id], count: visitorCount })}
          onPress={() => onSelect(id)}
          style={styles.row}
        >
          <AppText numberOfLines={2} style={styles.name}>
            {namesById[id]}
          </AppText>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * visitorCount) / maxCount}%` }]} />
          </View>
          <AppText variant="bodyStrong" style={styles.count}>
            {t('analytics.number', { value: visitorCount })}
          </AppText>
        </Touchable>
      ))}
      {shownRows.length < rows.length && (
        <Button
          variant="text"
          size="small"
          label={t('analytics.showAll', { total: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { width: '32%' },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.neutralContainer },
  bar: {
    height: spacing.md,
    minWidth: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  count: { minWidth: spacing.xxxl, fontVariant: ['tabular-nums'] },
}));
