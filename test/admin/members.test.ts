import { screen } from '@testing-library/react-native';
import { createTestOrganization, runSql } from '../support/apiFixtures';
import { findText, pressControl } from '../support/screenSteps';
import { openAdminScreen } from './openAdminScreen';

test('cancelling a deactivation returns to the member’s unsaved changes', async () => {
  await openAdminScreen('Users');
  await pressControl('button', /Anika Shah/);
  await pressControl('radio', 'Security');
  await pressControl('button', 'Deactivate');

  await pressControl('button', 'Cancel');

  expect(screen.getByRole('radio', { name: 'Security' })).toBeChecked();
});

test('an admin who chooses a lower role for themself is warned', async () => {
  await openAdminScreen('Users');
  await pressControl('button', /Dana Okafor \(you\)/);

  await pressControl('radio', 'Host');

  expect(screen.getByText(/You will no longer manage this organization/)).toBeOnTheScreen();
});

test('a member of a read-only organization can be deactivated', async () => {
  const organization = await createTestOrganization();
  await runSql(`UPDATE subscriptions SET status = 'expired' WHERE "orgId" = $1`, [
    organization.orgId,
  ]);
  await openAdminScreen('Users', organization);
  await pressControl('button', /Anika Shah/);

  await pressControl('button', 'Deactivate');
  await pressControl('button', 'Deactivate');

  expect(await findText('Anika Shah no longer has access')).toBeOnTheScreen();
});
