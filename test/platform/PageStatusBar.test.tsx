import { useIsFocused } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import PageStatusBar from '../../src/features/shell/components/PageStatusBar';
import { darkTheme, lightTheme, ThemeContext } from '../../src/shared/theme/ThemeContext';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

test.each([
  ['dark', lightTheme],
  ['light', darkTheme],
])('a focused page requests %s status bar text', (style, theme) => {
  jest.mocked(useIsFocused).mockReturnValue(true);

  render(
    <ThemeContext value={theme}>
      <PageStatusBar />
    </ThemeContext>,
  );

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(style);
});

test('a covered page leaves the status bar to the focused screen', () => {
  jest.mocked(useIsFocused).mockReturnValue(false);

  render(<PageStatusBar />);

  expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
});
