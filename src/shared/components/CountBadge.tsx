import { View } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import AppText from './AppText';

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

export default function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View testID="countBadge" style={styles.badge}>
      <AppText variant="pill" color="onAlert" isCentered allowFontScaling={false}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.alert,
  },
}));
