import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { createStyles } from '../theme/ThemeContext';
import { radii, sizes, spacing, typography } from '../theme/tokens';

const useStyles = createStyles((colors) => ({
  frame: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  text: { ...typography.input, color: colors.text },
  // Unlike Text, TextInput does not swap left and right.
  rightAligned: { textAlign: 'right' },
  leftToRight: { writingDirection: 'ltr' },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export function useInputStyles() {
  const styles = useStyles();
  const isRightToLeft = useIsRightToLeft();
  return { ...styles, text: [styles.text, isRightToLeft && styles.rightAligned] };
}
