import { screen, userEvent } from '@testing-library/react-native';
import { createTestOrganization } from '../support/apiFixtures';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

jest.mock('expo-camera', () => jest.requireActual('../support/fakeCamera'));

test('choosing a counter ends the search', async () => {
  const organization = await createTestOrganization();
  await organization.createVisit();
  await renderAppAs(organization, organization.security);
  await findText('Tomás Herrera');
  await userEvent.paste(screen.getByRole('searchbox'), 'Nowak');
  await findText('No matches');

  await pressControl('radio', /^On site/);

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(await findText('Tomás Herrera')).toBeOnTheScreen();
});

test('a check-in from a search returns to the updated list', async () => {
  const organization = await createTestOrganization();
  await organization.createVisit({ initialStatus: 'expected' });
  await renderAppAs(organization, organization.security);
  await findText('Nobody is on site');
  await userEvent.paste(screen.getByRole('searchbox'), 'Herrera');
  await pressControl('button', 'Check in: Tomás Herrera');

  await pressControl('button', 'Check in now');

  await findText('Tomás Herrera is checked in');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(await findText(/^In \d/)).toBeOnTheScreen();
});
