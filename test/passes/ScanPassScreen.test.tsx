import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { formatScanCode } from '../../src/shared/api/generated/passRules';
import { createTestOrganization, type TestOrganization } from '../support/apiFixtures';
import { expireSubscription } from '../support/expireSubscription';
import { denyCameraPermission, scanText } from '../support/fakeCamera';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

jest.mock('expo-camera', () => jest.requireActual('../support/fakeCamera'));

let organization: TestOrganization;
beforeEach(async () => {
  organization = await createTestOrganization();
});

async function openScanner(): Promise<void> {
  await renderAppAs(organization, organization.security);
  await pressControl('button', 'Scan pass');
}

function scanCode(kind: 'pass' | 'badge', token: string): Promise<void> {
  return scanText(formatScanCode({ kind, orgId: organization.orgId, token }));
}

describe('after the subscription has ended', () => {
  test('a valid pass says why it offers no check-in', async () => {
    const { passToken } = await organization.createVisit({ initialStatus: 'expected' });
    await expireSubscription(organization.orgId);
    await openScanner();

    await scanCode('pass', passToken);

    expect(await findText(/The pass is valid, but the subscription has ended/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Check in/ })).toBeNull();
  });

  test('a badge still checks its visitor out', async () => {
    const { id } = await organization.createVisit();
    await expireSubscription(organization.orgId);
    await openScanner();

    await scanCode('badge', id);
    await pressControl('button', 'Check out');

    expect(await findText('Tomás Herrera is checked out')).toBeOnTheScreen();
  });
});

test('with the camera permission denied, the scanner links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  denyCameraPermission();
  await openScanner();

  await pressControl('button', 'Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('an unknown code offers the registration form', async () => {
  await openScanner();
  await scanCode('pass', randomUUID());

  await pressControl('button', 'Register visitor');

  expect(await screen.findByLabelText('Full name')).toBeOnTheScreen();
});

test('a cancelled pass offers a registration form with its details', async () => {
  const { id, passToken } = await organization.createVisit({ initialStatus: 'expected' });
  await organization.admin.request('POST', `visits/${id}/transitions`, { action: 'cancel' });
  await openScanner();
  await scanCode('pass', passToken);

  await pressControl('button', 'Register again');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Tomás Herrera');
});
