import type { ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../shared/theme/tokens';

/** Keeps `children` above the keyboard and the home bar. It must end at the window's bottom edge. */
export default function DetailFooter({ children }: { children: ReactNode }) {
  const bottomInset = useSafeAreaInsets().bottom;
  // `height` is a translation: negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -height.value) + spacing.md,
  }));
  return (
    <Animated.View
      style={[{ paddingHorizontal: spacing.lg, paddingTop: spacing.md }, keyboardStyle]}
    >
      {children}
    </Animated.View>
  );
}
