import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import type { ColorName } from '../theme/colors';
import { ICONS, type IconName } from '../theme/icons';
import { useTheme } from '../theme/ThemeContext';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

const DIRECTIONAL_ICONS: IconName[] = [
  'back',
  'forward',
  'send',
  'undo',
  'checkIn',
  'checkOut',
  'signOut',
];

/** Decorative: the control or text beside it carries the label. */
export default function Icon({ name, color = 'textSecondary', size = 20, isFilled }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICONS.includes(name);
  return (
    <Ionicons
      name={isFilled ? ICONS[name] : `${ICONS[name]}-outline`}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
      aria-hidden
    />
  );
}
