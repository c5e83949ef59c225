import { screen, userEvent } from '@testing-library/react-native';
import { FailureError } from '../../src/shared/api/failures';
import { activateOrganization, refreshProfile } from '../../src/store/session/profileThunks';
import { submitMutation } from '../../src/store/sync/syncThunks';
import { createTestOrganization } from '../support/apiFixtures';
import { PHOTO_BASE64 } from '../support/photoFixture';
import { renderApp, WAIT_OPTIONS } from '../support/renderApp';
import { findText, pressControl } from '../support/screenSteps';
import { createDeskFixture, type TestDevice } from '../support/testDevice';

/** Restarts `device` as the whole app, and opens the Sync screen from the sidebar. */
async function openSyncScreen(device: TestDevice): Promise<void> {
  await device.stopApp();
  renderApp(device.services);
  await pressControl('button', /^Sync/);
}

describe('a rejected photo', () => {
  async function showRejectedPhoto() {
    const fixture = await createDeskFixture();
    const { device } = fixture;
    device.interceptRequests(({ url }) => {
      if (url?.endsWith('/photo'))
        throw new FailureError({ code: 'PAYLOAD_TOO_LARGE', message: 'status 413' });
    });
    await device.registerVisitor({}, PHOTO_BASE64);
    await device.syncQueues();
    await openSyncScreen(device);
    return fixture;
  }

  test('is uploaded by Retry', async () => {
    const { listServerVisits } = await showRejectedPhoto();

    await pressControl('button', 'Retry: Tomás Herrera');

    await findText('Everything is synced');
    expect(await listServerVisits()).toMatchObject([{ photoKey: expect.any(String) }]);
  });

  test('is deleted by Discard, and its visit is kept', async () => {
    const { listServerVisits } = await showRejectedPhoto();

    await pressControl('button', 'Discard: Tomás Herrera');
    await pressControl('button', /^Discard$/);

    await findText('Everything is synced');
    expect(await listServerVisits()).toMatchObject([{ photoKey: null }]);
  });
});

describe('Fix for a rejected edit', () => {
  async function openFixForm() {
    const fixture = await createDeskFixture();
    const { device } = fixture;
    const visitId = await device.registerVisitor();
    const payload = { phone: '+112', company: 'Nordform' };
    await device.store.dispatch(submitMutation({ type: 'visit.update', visitId, payload }));
    await device.syncQueues();
    await openSyncScreen(device);
    await pressControl('button', 'Fix: Tomás Herrera');
    return fixture;
  }

  test('marks the field that the server rejected', async () => {
    await openFixForm();

    expect(await findText('This was not accepted. Check it.')).toBeOnTheScreen();
  });

  test('sends the correction with the other fields of the edit', async () => {
    const { listServerVisits } = await openFixForm();

    await userEvent.paste(await screen.findByLabelText('Phone', {}, WAIT_OPTIONS), '+12025550143');
    await pressControl('button', 'Send again');

    await findText('Everything is synced');
    expect(await listServerVisits()).toMatchObject([
      { phone: '+12025550143', company: 'Nordform' },
    ]);
  });
});

describe("another organization's queue", () => {
  /** Northwind Labs has a rejected registration, and Halden Robotics is active. */
  async function createTwoOrganizationFixture() {
    const fixture = await createDeskFixture();
    const { device, security } = fixture;
    const other = await createTestOrganization({ name: 'Halden Robotics' });
    await other.addMember({ ...security }, 'security');
    await device.store.dispatch(refreshProfile());
    await device.registerVisitor({ phone: '+112' });
    await device.syncQueues();
    await device.store.dispatch(activateOrganization(other.orgId));
    return fixture;
  }

  test('is shown as a count, without the visitor', async () => {
    const { device } = await createTwoOrganizationFixture();

    await openSyncScreen(device);

    expect(await findText('1 change needs attention')).toBeOnTheScreen();
    expect(screen.queryByText('Tomás Herrera')).toBeNull();
  });

  test('is opened by Switch', async () => {
    const { device } = await createTwoOrganizationFixture();
    await openSyncScreen(device);

    await pressControl('button', 'Switch: Northwind Labs');

    expect(await screen.findAllByText('Tomás Herrera', {}, WAIT_OPTIONS)).not.toEqual([]);
  });

  test('can be discarded after a deactivation there', async () => {
    const { device, admin, security } = await createTwoOrganizationFixture();
    await admin.request('PATCH', `members/${security.membershipId}`, { active: false });
    await device.store.dispatch(refreshProfile());
    await openSyncScreen(device);

    await pressControl('button', /^Discard: An organization/);
    await pressControl('button', /^Discard$/);

    expect(await findText('Nothing is waiting')).toBeOnTheScreen();
  });
});
