import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestSync } from '../../src/store/sync/syncThunks';
import { createTestOrganization, type TestOrganization } from '../support/apiFixtures';
import { denyCameraPermission } from '../support/fakeCamera';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

jest.mock('expo-camera', () => jest.requireActual('../support/fakeCamera'));

let organization: TestOrganization;
beforeEach(async () => {
  organization = await createTestOrganization();
});

async function openCheckIn(fields: object = {}) {
  const { id } = await organization.createVisit({ initialStatus: 'expected', ...fields });
  const { store } = await renderAppAs(organization, organization.security);
  await pressControl('radio', /^Expected today/);
  await pressControl('button', 'Check in: Tomás Herrera');
  await findText('Check in now');
  return { visitId: id, syncDevice: () => act(() => store.dispatch(requestSync())) };
}

test("shows the visit's note", async () => {
  await openCheckIn({ note: 'Needs step-free access' });

  expect(await findText('Needs step-free access')).toBeOnTheScreen();
});

test('disables check-in when the visit is cancelled elsewhere', async () => {
  const { visitId, syncDevice } = await openCheckIn();

  await organization.admin.request('POST', `visits/${visitId}/transitions`, { action: 'cancel' });
  await syncDevice();

  await findText(/Its status is now: Cancelled/);
  expect(screen.getByRole('button', { name: 'Check in now' })).toBeDisabled();
});

test('with photoRequired and the camera permission denied, says why check-in is disabled', async () => {
  await organization.admin.request('PATCH', 'settings', { photoRequired: true });
  denyCameraPermission();

  await openCheckIn();

  await findText(/This step needs a photo/);
  expect(screen.getByRole('button', { name: 'Check in now' })).toBeDisabled();
});

describe('a watchlist entry that is synced while the screen is open', () => {
  async function triggerWarning(): Promise<void> {
    const { syncDevice } = await openCheckIn();
    const entry = { name: 'HERRERA, Tomas', reason: 'Access revoked' };
    await organization.admin.request('POST', 'watchlist', entry);
    await syncDevice();
    await pressControl('button', 'Check in now');
    await findText('Show note');
  }

  test('warns without naming the watchlist or the reason', async () => {
    await triggerWarning();

    expect(screen.queryByText(/watchlist|Access revoked/i)).toBeNull();
  });

  test('disables "Admit" right after "Show note"', async () => {
    await triggerWarning();

    fireEvent.press(screen.getByRole('button', { name: 'Show note' }));

    expect(screen.getByRole('button', { name: 'Admit' })).toBeDisabled();
  });

  test('leaves the screen open when its warning is dismissed', async () => {
    await triggerWarning();

    await pressControl('button', 'Cancel');

    expect(screen.getByRole('button', { name: 'Check in now' })).toBeEnabled();
  });
});
