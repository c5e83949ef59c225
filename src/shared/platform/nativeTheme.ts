import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Themes what the system draws: the keyboard, pickers, share sheets and the window's background. */
export function applyNativeTheme(
  appearance: 'system' | 'light' | 'dark',
  backgroundColor: string,
): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  void setBackgroundColorAsync(backgroundColor);
}
