import { render } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import LayoutDirection from '../../src/shared/platform/LayoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('does not reload when the native direction already matches', () => {
  jest.replaceProperty(I18nManager, 'isRTL', true);

  render(<LayoutDirection isRightToLeft>{null}</LayoutDirection>);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test.each([true, false])('stores isRightToLeft %s and reloads when it differs', (isRightToLeft) => {
  jest.replaceProperty(I18nManager, 'isRTL', !isRightToLeft);
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  render(<LayoutDirection isRightToLeft={isRightToLeft}>{null}</LayoutDirection>);

  expect(allowRtl).toHaveBeenCalledWith(isRightToLeft);
  expect(forceRtl).toHaveBeenCalledWith(isRightToLeft);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
