import { useIsFocused } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { useCameraAccess } from '../../src/features/registration/hooks/useCameraAccess';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [{ granted: true }, jest.fn(), jest.fn()],
}));

test.each([true, false])('isCameraActive follows a screen focus of %s', (isFocused) => {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);

  const { result } = renderHook(useCameraAccess);

  expect(result.current.isCameraActive).toBe(isFocused);
});
