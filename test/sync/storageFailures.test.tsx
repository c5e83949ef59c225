import { screen, userEvent } from '@testing-library/react-native';
import { renderApp, WAIT_OPTIONS } from '../support/renderApp';
import { createDeskFixture } from '../support/testDevice';

async function pressControl(role: 'button' | 'radio', name: string): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name }, WAIT_OPTIONS);
  if (control) await userEvent.press(control);
}

describe('a database that cannot be decrypted', () => {
  async function renderWithWrongKey() {
    const { device, security } = await createDeskFixture();
    await device.stopApp();
    const { services } = device;
    await services.secureStorage.setItem(
      `database-key.${security.userId}`,
      services.createDatabaseKey(),
    );
    renderApp(services);
  }

  test('shows the recovery screen', async () => {
    await renderWithWrongKey();

    expect(
      await screen.findByText('Your data on this device cannot be opened', {}, WAIT_OPTIONS),
    ).toBeOnTheScreen();
  });

  test('leads to Sign-in after a confirmed reset', async () => {
    await renderWithWrongKey();

    await pressControl('button', 'Reset this device’s data');
    await pressControl('button', 'Reset');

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
  await screen.findByText(/This device cannot save/, {}, WAIT_OPTIONS);
  await pressControl('button', 'Register visitor');
  await userEvent.paste(await screen.findByLabelText('Full name'), 'Tomás Herrera');
  await userEvent.paste(screen.getByLabelText('Phone'), '+12025550177');
  await pressControl('radio', 'Delivery');

  await pressControl('button', 'Check in now');

  expect(
    await screen.findByText(/could not be saved on the device/, {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Tomás Herrera');
});
