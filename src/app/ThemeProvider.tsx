import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useServices } from '../shared/platform/services';
import { darkTheme, lightTheme, ThemeContext } from '../shared/theme/ThemeContext';
import { useAppSelector } from '../store/hooks';

export default function ThemeProvider({ children }: { children: ReactNode }) {
  const { applyNativeTheme } = useServices();
  const systemScheme = useColorScheme();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
  useEffect(
    () => applyNativeTheme(appearance, theme.colors.background),
    [applyNativeTheme, appearance, theme],
  );

  return (
    <ThemeContext value={theme}>
      {/* Most screens start with a dark header. The others render PageStatusBar. */}
      <StatusBar style="light" />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  );
}
