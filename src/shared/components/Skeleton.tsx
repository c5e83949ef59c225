import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
}

const PULSE_DURATION_MS = 800;

export default function Skeleton({ width = '100%', height }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: Math.min(radii.control, height / 2),
          backgroundColor: colors.border,
        },
        pulseStyle,
      ]}
    />
  );
}
