import { act, screen } from '@testing-library/react-native';
import { requestSync } from '../../src/store/sync/syncThunks';
import { createTestOrganization, type TestOrganization } from '../support/apiFixtures';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

let organization: TestOrganization;
let deviceTime: number;
beforeEach(async () => {
  organization = await createTestOrganization();
  deviceTime = Date.now();
});

/** Returns the function that syncs the device. */
async function startRollCall() {
  const { store } = await renderAppAs(organization, organization.security, {
    getDeviceTime: () => deviceTime,
  });
  await pressControl('button', 'Roll call');
  await pressControl('button', 'Start roll call');
  await findText('End');
  return () => act(() => store.dispatch(requestSync()));
}

test.each([
  { intervalMs: 200, expected: '1 not found yet' },
  { intervalMs: 600, expected: 'Everyone is safe' },
])('two marks $intervalMs ms apart leave "$expected"', async ({ intervalMs, expected }) => {
  await organization.createVisit({ name: 'Inés Díaz' });
  await organization.createVisit({ name: 'Łukasz Nowak' });
  const syncDevice = await startRollCall();

  await pressControl('button', 'Safe: Inés Díaz');
  deviceTime += intervalMs;
  await pressControl('button', 'Safe: Łukasz Nowak');
  await syncDevice();

  expect(await findText(expected)).toBeOnTheScreen();
});

test('a visitor who is admitted during a roll call joins it', async () => {
  const syncDevice = await startRollCall();

  await organization.createVisit();
  await syncDevice();

  expect(await findText('1 not found yet')).toBeOnTheScreen();
});

test('"Undo" returns a visitor to the not found list', async () => {
  await organization.createVisit();
  await startRollCall();
  await pressControl('button', 'Safe: Tomás Herrera');
  await pressControl('radio', 'Safe 1');

  await pressControl('button', 'Undo: Tomás Herrera');

  await findText('Nobody is marked safe yet');
  expect(screen.getByRole('radio', { name: 'Not found 1' })).toBeOnTheScreen();
});
