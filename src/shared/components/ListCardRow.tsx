import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';

interface ListCardRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Draws the rows of a virtualized list as one card, under a header that scrolls with them. */
export default function ListCardRow({ index, rowCount, children }: ListCardRowProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        index === 0 ? styles.first : styles.divided,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  first: { borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
}));
