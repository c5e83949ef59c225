import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../src/shared/i18n/i18n';
import DateTimeInput from '../../src/shared/platform/DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = '2027-01-11T06:30:00.000Z';

afterEach(() => jest.restoreAllMocks());

function renderInput() {
  const onChange = jest.fn();
  render(
    <DateTimeInput
      label="Time"
      mode="time"
      value={VALUE}
      timezone="Asia/Dubai"
      onChange={onChange}
    />,
  );
  return { onChange };
}

test('on iOS, reports the picked time as an ISO instant', () => {
  const { onChange } = renderInput();

  fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, new Date('2027-01-11T12:00+04:00'));

  expect(onChange).toHaveBeenCalledWith('2027-01-11T08:00:00.000Z');
});

test("on Android, a tap opens the dialog in the organization's time zone", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  renderInput();

  fireEvent.press(screen.getByText('10:30'));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'time', value: new Date(VALUE), timeZoneName: 'Asia/Dubai' }),
  );
});
