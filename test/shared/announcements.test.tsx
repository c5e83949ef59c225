import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import FailureBanner from '../../src/shared/components/FailureBanner';
import Field from '../../src/shared/components/Field';
import '../../src/shared/i18n/i18n';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('announces the error of a field with its label', () => {
  render(
    <Field label="Phone" error="Fill this in.">
      {null}
    </Field>,
  );

  expect(announce.mock.calls).toEqual([['Phone: Fill this in.']]);
});

test('announces nothing for a valid field', () => {
  render(<Field label="Phone">{null}</Field>);

  expect(announce).not.toHaveBeenCalled();
});

test('announces why an action failed', async () => {
  render(<FailureBanner failure={new Error('unexpected')} />);
  await screen.findByText('Something went wrong. Try again.');

  expect(announce.mock.calls).toEqual([['Something went wrong. Try again.']]);
});
