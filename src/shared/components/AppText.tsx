import { I18nManager, StyleSheet, Text, type TextProps } from 'react-native';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { MAX_TITLE_FONT_SCALE, systemFonts, typography } from '../theme/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'title' || variant === 'counter' ? MAX_TITLE_FONT_SCALE : 2
      }
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isRightToLeft && [textStyles.rightToLeft, systemFonts[typography[variant].fontFamily]],
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

export const textStyles = StyleSheet.create({
  rightToLeft: {
    // A Latin name aligns like the Arabic around it. I18nManager.isRTL swaps left and right.
    textAlign: I18nManager.isRTL ? 'left' : 'right',
    // Letter spacing breaks the joins of Arabic script.
    letterSpacing: 0,
  },
});
