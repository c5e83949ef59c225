import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims and shrinks slightly while it is pressed. */
export default function Touchable({ style, ...pressableProps }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = { opacity: 0.75, transform: [{ scale: isMotionReduced ? 1 : 0.98 }] };
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressableProps.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
