import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { useTheme } from '../theme/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'primaryContainer', content: 'primary' },
  raised: { fill: 'surface', content: 'primary' },
  neutral: { fill: 'neutralContainer', content: 'text' },
  success: { fill: 'successContainer', content: 'success' },
  danger: { fill: 'dangerContainer', content: 'danger' },
  text: { fill: null, content: 'primary' },
  onHeader: { fill: null, content: 'onHeader' },
  onCamera: { fill: 'cameraControl', content: 'onHeader' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

const HEIGHTS = { small: sizes.touchTarget, medium: sizes.control, large: sizes.mainAction };

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  /** Shows only `icon`; `label` is then for screen readers. */
  isIconOnly?: boolean;
  /** Drawn on the top corner. Put the count in `accessibilityLabel` too. */
  badgeCount?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isIconOnly,
  badgeCount = 0,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  const height = HEIGHTS[size];
  const horizontalPadding = fill === null ? spacing.sm : size === 'small' ? spacing.md : spacing.xl;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        { minHeight: height },
        isIconOnly ? { width: height } : { paddingHorizontal: horizontalPadding },
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={content} size={size === 'large' || isIconOnly ? 22 : 20} />
      )}
      {!isIconOnly && (
        <AppText
          variant={size === 'small' ? 'bodyStrong' : 'rowTitle'}
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, paddingVertical: spacing.xs },
  badge: { position: 'absolute', top: 0, end: 0 },
});
