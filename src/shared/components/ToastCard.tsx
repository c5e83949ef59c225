import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import TopLayer from '../platform/TopLayer';
import type { Tone } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { createStyles } from '../theme/ThemeContext';
import { radii, shadows, sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import IconTile from './IconTile';
import Stack from './Stack';
import Touchable from './Touchable';

export interface Toast {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  trailing?: ReactNode;
  durationMs?: number;
  /** Stays for its whole duration; a newer toast waits behind it. */
  isPinned?: boolean;
  onPress?(): void;
}

/** Leaves the shutter button of a tablet in portrait within reach. */
const TABLET_WIDTH = 320;

/** Stays clear of the main actions: at the top of a phone, and in a tablet's bottom corner. */
export default function ToastCard({ toast, onPress }: { toast: Toast; onPress(): void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const position = isCompact
    ? { top: insets.top + spacing.sm }
    : { bottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg, maxWidth: TABLET_WIDTH };
  return (
    <TopLayer>
      <View style={[styles.overlay, position]}>
        <Animated.View entering={isCompact ? FadeInUp : FadeInDown} style={styles.container}>
          <Touchable onPress={onPress} style={styles.toast} testID="toast">
            <IconTile icon={toast.icon ?? 'check'} tone={toast.tone ?? 'success'} />
            <Stack isFlexible>
              <AppText variant="bodyStrong">{toast.title}</AppText>
              {toast.message && (
                <AppText variant="caption" color="textSecondary">
                  {toast.message}
                </AppText>
              )}
            </Stack>
            {toast.trailing}
          </Touchable>
        </Animated.View>
      </View>
    </TopLayer>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  container: { width: '100%', maxWidth: sizes.dialogWidth },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
}));
