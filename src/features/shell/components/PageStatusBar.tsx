import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from '../../../shared/theme/ThemeContext';

/** Overrides ThemeProvider's light status bar while a screen without a dark header is focused. */
export default function PageStatusBar() {
  const { isDark } = useTheme();
  return useIsFocused() && <StatusBar style={isDark ? 'light' : 'dark'} />;
}
