import { fireEvent, screen } from '@testing-library/react-native';
import { WAIT_OPTIONS } from '../support/renderApp';
import { findText } from '../support/screenSteps';
import { openAdminScreen } from './openAdminScreen';

const getSwitch = (name: string) => screen.getByRole('switch', { name });

async function renderSettings() {
  const app = await openAdminScreen('Settings');
  await screen.findByRole('switch', { name: 'Require a photo' }, WAIT_OPTIONS);
  return app;
}

test('a setting keeps its new value while a second one is being saved', async () => {
  await renderSettings();

  fireEvent(getSwitch('Require a photo'), 'valueChange', true);
  fireEvent(getSwitch('Require host approval'), 'valueChange', true);

  expect(
    await screen.findByRole('switch', { name: 'Require host approval', checked: true }),
  ).toBeOnTheScreen();
  expect(getSwitch('Require a photo')).toBeChecked();
});

test('a setting that cannot be saved reverts and says why', async () => {
  const { network } = await renderSettings();
  network.setMode('offline');

  fireEvent(getSwitch('Require a photo'), 'valueChange', true);

  expect(await findText(/This needs a connection/)).toBeOnTheScreen();
  expect(getSwitch('Require a photo')).not.toBeChecked();
});
