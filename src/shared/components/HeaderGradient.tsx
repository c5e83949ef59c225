import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { useTheme } from '../theme/ThemeContext';

export default function HeaderGradient(viewProps: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      {...viewProps}
    />
  );
}
