import { fireEvent, render, screen } from '@testing-library/react-native';
import CodeInput from '../../src/features/auth/components/CodeInput';
import '../../src/shared/i18n/i18n';

test.each([
  ['481 703', '481703'],
  ['٤٨١٧٠٣', '481703'],
  ['48170399', '481703'],
])('reads %s as the code %s', (text, expectedCode) => {
  const onChange = jest.fn();
  render(<CodeInput code="" onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);

  expect(onChange).toHaveBeenCalledWith(expectedCode);
});
