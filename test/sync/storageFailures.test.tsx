import { screen, userEvent } from '@testing-library/react-native';
import { openLocalDatabase } from '../../src/store/database/localDatabase';
import { PHOTO_BASE64 } from '../support/photoFixture';
import { renderApp, WAIT_OPTIONS } from '../support/renderApp';
import { findText, pressControl } from '../support/screenSteps';
import { createDeskFixture } from '../support/testDevice';
import { createTestServices } from '../support/testServices';

describe('a database whose key is missing, as after a restore to another device', () => {
  async function renderWithoutKey() {
    const { device, security, createVisit } = await createDeskFixture();
    await createVisit();
    await device.stopApp();
    await device.services.secureStorage.deleteItem(`database-key.${security.userId}`);
    renderApp(device.services);
    await findText('Your data on this device cannot be opened');
    return device;
  }

  async function confirmReset(): Promise<void> {
    await pressControl('button', 'Reset this device’s data');
    await pressControl('button', 'Reset');
  }

  test('says so when another attempt fails', async () => {
    await renderWithoutKey();

    await pressControl('button', 'Try again');

    expect(await findText(/still cannot be opened/)).toBeOnTheScreen();
  });

  test('is downloaded again after a reset, without another sign-in', async () => {
    await renderWithoutKey();

    await confirmReset();

    expect(await screen.findAllByText('Tomás Herrera', {}, WAIT_OPTIONS)).not.toEqual([]);
  });

  test('leads to Sign-in after a reset without a network', async () => {
    (await renderWithoutKey()).network.setMode('offline');

    await confirmReset();

    expect(
      await screen.findByRole('button', { name: 'Send code' }, WAIT_OPTIONS),
    ).toBeOnTheScreen();
  });
});

test('on a full disk, the registration form says so and keeps its content', async () => {
  const { device } = await createDeskFixture();
  await device.stopApp();
  const { databaseDriver } = device.services;
  const openFullDatabase: typeof databaseDriver.open = async (fileName, key) => ({
    ...(await databaseDriver.open(fileName, key)),
    runAsync: () => Promise.reject(new Error('database or disk is full')),
  });
  renderApp({ ...device.services, databaseDriver: { ...databaseDriver, open: openFullDatabase } });
  await findText(/This device cannot save/);
  await pressControl('button', 'Register visitor');
  await userEvent.paste(await screen.findByLabelText('Full name'), 'Tomás Herrera');
  await userEvent.paste(screen.getByLabelText('Phone'), '+12025550177');
  await pressControl('radio', 'Delivery');

  await pressControl('button', 'Check in now');

  expect(await findText(/could not be saved on the device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Tomás Herrera');
});

test('on a full disk, a registration fails as a whole', async () => {
  const { device } = await createDeskFixture();
  // SQLite raises a limit below the current size to that size, so the file cannot grow.
  await device.readDatabase((sql) => sql.execAsync('PRAGMA max_page_count = 1'));

  const registration = device.registerVisitor({}, PHOTO_BASE64.repeat(1000));

  await expect(registration).rejects.toThrow(/LOCAL_STORAGE_FAILED.*full/);
  expect([await device.listVisits(), await device.listMutations()]).toEqual([[], []]);
});

test('a failed migration closes the database, so that it can be deleted', async () => {
  const connection = {
    execAsync: (sql: string) =>
      sql === 'BEGIN IMMEDIATE' ? Promise.reject(new Error('disk is full')) : Promise.resolve(),
    runAsync: jest.fn(),
    getAllAsync: async () => [],
    closeAsync: jest.fn(),
  };
  const databaseDriver = { open: async () => connection, delete: jest.fn() };
  const { services } = createTestServices({ databaseDriver });

  await expect(openLocalDatabase(services, 'user-1')).rejects.toThrow('disk is full');

  expect(connection.closeAsync).toHaveBeenCalled();
});
