import { View } from 'react-native';
import type { Tone } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { useTheme } from '../theme/ThemeContext';
import Icon from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Container`],
      }}
    >
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}
