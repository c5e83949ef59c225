import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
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
  /** Stays for its whole duration; a newer toast waits behind it. */
  isPinned?: boolean;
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
  const [toasts, setToasts] = useState<Toast[]>([]);
  const [toast] = toasts;
  const showToast = useCallback(
    (next: Toast) => setToasts(([current]) => (current?.isPinned ? [current, next] : [next])),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const timer = setTimeout(
      () => setToasts((queue) => queue.slice(1)),
      toast.durationMs ?? DEFAULT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handlePress() {
    toast?.onPress?.();
    setToasts((queue) => queue.slice(1));
  }

  return (
    <ToastContext value={showToast}>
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
