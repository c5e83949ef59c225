import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  onPress?(): void;
}

const DEFAULT_DURATION_MS = 5000;

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast() {
  return useContext(ToastContext);
}

export default function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const timer = setTimeout(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress() {
    toast?.onPress?.();
    setToast(null);
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <TopLayer key={toast.title}>
          <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
            <Animated.View entering={FadeInUp} style={styles.container}>
              <Touchable onPress={handlePress} style={styles.toast} testID="toast">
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
      )}
    </ToastContext>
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
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
}));
