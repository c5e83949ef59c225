import { screen, userEvent } from '@testing-library/react-native';
import { createTestOrganization, type TestOrganization } from '../support/apiFixtures';
import { expireSubscription } from '../support/expireSubscription';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

jest.mock('expo-camera', () => jest.requireActual('../support/fakeCamera'));

let organization: TestOrganization;
beforeEach(async () => {
  organization = await createTestOrganization();
  const entry = { name: 'Gareth Locke', reason: 'Access revoked' };
  await organization.admin.request('POST', 'watchlist', entry);
});

async function openEntry(): Promise<void> {
  await renderAppAs(organization, organization.admin);
  await pressControl('button', 'Watchlist');
  await pressControl('button', /Gareth Locke/);
}

test('an edited entry shows its new reason in the list', async () => {
  await openEntry();

  await userEvent.paste(screen.getByLabelText('Reason'), 'Escort required');
  await pressControl('button', 'Save');

  expect(await findText('Escort required')).toBeOnTheScreen();
});

test('a removed entry leaves the list', async () => {
  await openEntry();

  await pressControl('button', 'Remove from watchlist');
  await pressControl('button', 'Remove');

  expect(await findText('Nobody is on the watchlist')).toBeOnTheScreen();
});

test('after the subscription has ended, an entry cannot be saved', async () => {
  await expireSubscription(organization.orgId);

  await openEntry();

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('check-in matches an edited name although the entries were cached before the edit', async () => {
  await organization.createVisit({ initialStatus: 'expected' });
  await openEntry();
  await userEvent.paste(screen.getByLabelText('Full name'), 'Herrera Tomas');
  await pressControl('button', 'Save');
  await findText('Herrera Tomas');

  await pressControl('button', 'Front desk');
  await pressControl('radio', /^Expected today/);
  await pressControl('button', 'Check in: Tomás Herrera');
  await pressControl('button', 'Check in now');

  expect(await findText('Show note')).toBeOnTheScreen();
});
