import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { useTheme } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import Touchable from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export default function Banner({ tone, icon, title, message, action }: BannerProps) {
  const { colors } = useTheme();
  return (
    <Stack
      isRow
      gap="sm"
      role="alert"
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="caption" color={tone} style={styles.message}>
        {title && (
          <AppText variant="label" color={tone}>
            {title}{' '}
          </AppText>
        )}
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
