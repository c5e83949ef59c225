import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import AppText from './AppText';

export interface Detail {
  label: string;
  value: string | null | undefined;
  isFullWidth?: boolean;
}

/** Labelled values in two columns. A long value takes a whole row, and a missing one is left out. */
export default function DetailGrid({ details }: { details: Detail[] }) {
  return (
    <View style={styles.grid}>
      {details
        .filter(({ value }) => value)
        .map(({ label, value, isFullWidth }) => (
          <View key={label} accessible style={[styles.cell, isFullWidth && styles.fullWidth]}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyMedium" selectable>
              {value}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { minWidth: '50%', maxWidth: '100%', paddingEnd: spacing.sm },
  fullWidth: { width: '100%' },
});
