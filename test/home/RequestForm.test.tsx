import { screen, userEvent } from '@testing-library/react-native';
import { createTestOrganization } from '../support/apiFixtures';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

async function fillNameAndPhone(phone: string): Promise<void> {
  const organization = await createTestOrganization();
  await renderAppAs(organization, organization.host);
  await pressControl('button', 'New request');
  await userEvent.paste(screen.getByLabelText('Full name'), 'Jonas Weber');
  await userEvent.paste(screen.getByLabelText('Phone'), phone);
}

test('Save stays enabled while the purpose is missing', async () => {
  await fillNameAndPhone('+12025550150');

  await pressControl('button', 'Save');

  await findText('Choose one.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('Save is disabled while the phone is invalid', async () => {
  await fillNameAndPhone('12ab');

  await findText(/Enter a valid phone number/);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the confirmation of a saved request opens its pass', async () => {
  await fillNameAndPhone('+12025550150');
  await pressControl('radio', 'Meeting');
  await pressControl('button', 'Save');

  await pressControl('button', /Tap to share their pass/);

  expect(await findText('Show this at the front desk')).toBeOnTheScreen();
});
