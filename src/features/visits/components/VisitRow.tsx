import type { ReactNode } from 'react';
import Stack from '../../../shared/components/Stack';
import Touchable from '../../../shared/components/Touchable';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { spacing } from '../../../shared/theme/tokens';
import type { LocalVisit } from '../../../store/database/visitQueries';
import VisitRowContent from './VisitRowContent';

interface VisitRowProps {
  visit: LocalVisit;
  /** For a list of mixed statuses: shows the status instead of the badge. */
  hasStatus?: boolean;
  isSelected?: boolean;
  onPress(): void;
  /** Controls at the end of the row, outside its pressable area. */
  children?: ReactNode;
}

export default function VisitRow({
  visit,
  hasStatus,
  isSelected,
  onPress,
  children,
}: VisitRowProps) {
  const styles = useStyles();
  return (
    <Stack isRow style={isSelected && styles.selected} testID="visits.row">
      <Touchable
        accessibilityState={{ selected: isSelected }}
        onPress={onPress}
        style={styles.main}
      >
        <VisitRowContent visit={visit} hasStatus={hasStatus} isSelected={isSelected} />
      </Touchable>
      {children && (
        <Stack isRow gap="sm" style={styles.controls}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  selected: { backgroundColor: colors.primaryContainer },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingStart: spacing.lg,
  },
  controls: { paddingEnd: spacing.md },
}));
