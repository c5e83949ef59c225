import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '../theme/colors';
import { ICONS, type IconName } from '../theme/icons';
import { useTheme } from '../theme/ThemeContext';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export default function Icon({ name, color = 'textSecondary', size = 20, isFilled }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={isFilled ? ICONS[name] : `${ICONS[name]}-outline`}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
