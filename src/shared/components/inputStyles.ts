import { createStyles } from '../theme/ThemeContext';
import { radii, sizes, spacing, typography } from '../theme/tokens';

export const useInputStyles = createStyles((colors) => ({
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
