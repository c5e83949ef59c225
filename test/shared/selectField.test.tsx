import { fireEvent, render, screen } from '@testing-library/react-native';
import SelectField from '../../src/shared/components/SelectField';
import '../../src/shared/i18n/i18n';

const OPTIONS = [
  { value: 'anika', label: 'Anika Shah' },
  { value: 'omar', label: 'Omar Haddad' },
];

test('a screen reader chooses an option in a dialog', async () => {
  const onChange = jest.fn();
  render(<SelectField label="Host" options={OPTIONS} value="anika" onChange={onChange} />);

  fireEvent(
    await screen.findByRole('combobox', { name: 'Host: Anika Shah' }),
    'accessibilityAction',
  );
  fireEvent.press(await screen.findByRole('radio', { name: 'Omar Haddad' }));

  expect(onChange).toHaveBeenCalledWith('omar');
});
