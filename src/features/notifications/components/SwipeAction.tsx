import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Icon from '../../../shared/components/Icon';
import Touchable from '../../../shared/components/Touchable';
import type { IconName } from '../../../shared/theme/icons';
import { useTheme } from '../../../shared/theme/ThemeContext';
import { spacing } from '../../../shared/theme/tokens';

interface SwipeActionProps {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

/** Hidden from screen readers and the keyboard, which use the row's actions button. */
export default function SwipeAction({ label, icon, isDestructive, onPress }: SwipeActionProps) {
  const { colors } = useTheme();
  const contentColor = isDestructive ? 'onAlert' : 'onPrimary';
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={[styles.action, { backgroundColor: isDestructive ? colors.alert : colors.primary }]}
    >
      <Icon name={icon} color={contentColor} />
      <AppText variant="pill" color={contentColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
  },
});
