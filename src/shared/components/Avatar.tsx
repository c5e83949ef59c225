import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { radii } from '../theme/tokens';
import AppText from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  isRound?: boolean;
  fill?: ColorName;
  color?: ColorName;
}

const LARGE_SIZE = 72;

function getInitials(name: string): string {
  const [first = '', ...rest] = name.split(/\s+/).map((word) => Array.from(word)[0] ?? '');
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

export default function Avatar({
  name,
  size = 48,
  isRound,
  fill = 'primaryContainer',
  color = 'primary',
}: AvatarProps) {
  const { colors } = useTheme();
  const isLarge = size >= LARGE_SIZE;
  const borderRadius = isRound ? radii.pill : isLarge ? radii.card : radii.control;
  return (
    <View
      aria-hidden
      testID="avatar"
      style={{
        width: size,
        height: size,
        borderRadius,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[fill],
      }}
    >
      <AppText variant={isLarge ? 'title' : 'bodyStrong'} color={color} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
