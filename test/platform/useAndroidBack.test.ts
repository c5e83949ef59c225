import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useAndroidBack } from '../../src/shared/platform/useAndroidBack';

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
afterEach(() => jest.restoreAllMocks());

test('calls onBack and consumes the press', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(true, onBack));

  const isConsumed = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

test('adds no listener while isEnabled is false', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  renderHook(() => useAndroidBack(false, jest.fn()));

  expect(addListener).not.toHaveBeenCalled();
});
