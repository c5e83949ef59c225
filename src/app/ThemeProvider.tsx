import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { darkTheme, lightTheme, ThemeContext } from '../shared/theme/ThemeContext';
import { useAppSelector } from '../store/hooks';

export default function ThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      {/* Most screens start with a dark header. The others render PageStatusBar. */}
      <StatusBar style="light" />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  );
}
