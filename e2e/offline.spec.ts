import { createTestOrganization } from '../test/support/apiFixtures';
import { expect, test } from './support/fixtures';
import {
  fillRegistration,
  getButton,
  getVisitRow,
  openScreen,
  signIn,
  takePhoto,
} from './support/steps';
import { getBanner, goOffline, openSyncedDesk, rejectNextRegistration } from './support/syncSteps';

test('an offline registration survives a restart and is renumbered at sync', async ({
  openDevice,
}) => {
  const { security } = await createTestOrganization();
  const device = await openSyncedDesk(openDevice, security);
  const { page } = device;
  await goOffline(device);
  await fillRegistration(page);
  await takePhoto(page);
  await getButton(page, 'Check in now').click();
  await expect(getVisitRow(page, 'Tomás Herrera')).toContainText('T1-1');

  await page.reload();

  await expect(getVisitRow(page, 'Tomás Herrera')).toContainText('T1-1');
  await expect(getVisitRow(page, 'Tomás Herrera')).toContainText('Not synced yet');
  await expect(getBanner(page, 'You’re offline')).toContainText('1 change is saved');

  await device.setOnline(true);

  await expect(getVisitRow(page, 'Tomás Herrera')).toContainText('T1-1 → #1');
  await expect(getBanner(page, 'You’re offline')).toBeHidden();
  await expect
    .poll(async () => (await security.request('GET', 'visits')).items)
    .toMatchObject([{ badgeNo: 1, photoKey: expect.any(String) }]);
});

test("after a switch, lists, counters and notifications show only the second organization's data", async ({
  openDevice,
}) => {
  const first = await createTestOrganization();
  const second = await createTestOrganization({ name: 'Halden Robotics' });
  const { security } = first;
  await second.addMember({ ...security }, 'security');
  await first.createVisit({ name: 'Inés Díaz', hostUserId: security.userId });
  await first.createVisit({ name: 'Niamh O’Dea' });
  await second.createVisit({ name: 'Łukasz Nowak', hostUserId: security.userId });
  const { page } = await openDevice();
  await signIn(page, security);
  await getButton(page, /Northwind Labs/).click();
  await page.getByRole('radio', { name: 'On site: 2' }).waitFor();

  await getButton(page, /switch organization/).click();
  await getButton(page, /Halden Robotics/).click();

  await expect(page.getByTestId('visits.row')).toHaveText([/Łukasz Nowak/]);
  await expect(page.getByRole('radio', { name: 'On site: 1' })).toBeVisible();
  await openScreen(page, 'Notifications');
  await expect(page.getByText('Łukasz Nowak has arrived').first()).toBeVisible();
  await expect(page.getByText('Inés Díaz')).toHaveCount(0);
});

test('the second desk to check in a visitor is told who was first', async ({ openDevice }) => {
  const { security, admin, createVisit } = await createTestOrganization();
  const { id } = await createVisit({ initialStatus: 'expected' });
  const device = await openSyncedDesk(openDevice, security);
  const { page } = device;
  await goOffline(device);
  await page.getByRole('radio', { name: /Expected today/ }).click();
  await getButton(page, 'Check in: Tomás Herrera').click();
  await getButton(page, 'Check in now').click();
  await expect(getBanner(page, 'You’re offline')).toContainText('1 change is saved');
  await admin.request('POST', `visits/${id}/transitions`, { action: 'check_in' });

  await device.setOnline(true);

  await expect(page.getByText('Checked in by Dana Okafor. There is one visit')).toBeVisible();
});

test('a rejected registration is fixed from "Needs attention"', async ({ openDevice }) => {
  const { security } = await createTestOrganization();
  const { page } = await openSyncedDesk(openDevice, security);
  await rejectNextRegistration(page);
  await fillRegistration(page);
  await getButton(page, 'Check in now').click();

  await getButton(page, 'Review').click();
  await getButton(page, 'Fix: Tomás Herrera').click();
  await page.getByLabel('Phone', { exact: true }).fill('(202) 555-0143');
  await getButton(page, 'Send again').click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect((await security.request('GET', 'visits')).items).toMatchObject([
    { phone: '+12025550143' },
  ]);
});

test('discarding a rejected registration asks, and then removes the visitor', async ({
  openDevice,
}) => {
  const { security } = await createTestOrganization();
  const { page } = await openSyncedDesk(openDevice, security);
  await rejectNextRegistration(page);
  await fillRegistration(page);
  await getButton(page, 'Check in now').click();

  await getButton(page, 'Review').click();
  await getButton(page, 'Discard: Tomás Herrera').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();

  await openScreen(page, 'Front desk');
  await expect(page.getByText('No visitors today')).toBeVisible();
});
