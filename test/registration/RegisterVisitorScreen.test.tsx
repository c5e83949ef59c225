import { screen, userEvent } from '@testing-library/react-native';
import { createTestOrganization, type TestOrganization } from '../support/apiFixtures';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

jest.mock('expo-camera', () => jest.requireActual('../support/fakeCamera'));

let organization: TestOrganization;
beforeEach(async () => {
  organization = await createTestOrganization();
});

describe('"Register again"', () => {
  async function openPrefilledForm(fields: object = {}): Promise<void> {
    const { id } = await organization.createVisit(fields);
    await organization.admin.request('POST', `visits/${id}/transitions`, { action: 'check_out' });
    await renderAppAs(organization, organization.security);
    await pressControl('radio', /^Checked out today/);
    await pressControl('button', /Tomás Herrera/);
    await pressControl('button', 'Register again');
  }

  test('checks in a second visit with the details of the first, except its note', async () => {
    const details = { company: 'Brightline Freight', hostUserId: organization.host.userId };
    await openPrefilledForm({ ...details, note: 'Van in bay 2' });

    await pressControl('button', 'Check in now');

    await findText('#2');
    expect((await organization.admin.request('GET', 'visits')).items).toMatchObject([
      { ...details, status: 'checked_in', note: null },
      { ...details, status: 'checked_out' },
    ]);
  });

  test('does not offer the details that the form already holds', async () => {
    await openPrefilledForm();

    await findText('Been here once');

    expect(screen.queryByRole('button', { name: /^Use these details/ })).toBeNull();
  });
});

test('says who can add a visitor type when all are archived', async () => {
  const { admin, security } = organization;
  for (const { id } of (await admin.request('GET', 'types')).items)
    await admin.request('PATCH', `types/${id}`, { archived: true });
  await renderAppAs(organization, security);

  await pressControl('button', 'Register visitor');

  expect(await findText(/An admin can add or restore them/)).toBeOnTheScreen();
});

test('an error in the purpose leaves "Check in now" enabled', async () => {
  await renderAppAs(organization, organization.security);
  await pressControl('button', 'Register visitor');
  await userEvent.paste(await screen.findByLabelText('Full name'), 'Tomás Herrera');
  await userEvent.paste(screen.getByLabelText('Phone'), '+12025550177');

  await pressControl('button', 'Check in now');

  await findText('Choose one.');
  expect(screen.getByRole('button', { name: 'Check in now' })).toBeEnabled();
});

test('the chosen camera is still chosen when the form opens again', async () => {
  await renderAppAs(organization, organization.security);
  await pressControl('button', 'Register visitor');
  await pressControl('button', 'Switch camera');
  await pressControl('button', 'Close');

  await pressControl('button', 'Register visitor');

  expect(await screen.findByTestId('camera')).toHaveProp('facing', 'front');
});
