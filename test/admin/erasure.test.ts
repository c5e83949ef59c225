import { screen, userEvent } from '@testing-library/react-native';
import { createTestOrganization } from '../support/apiFixtures';
import { WAIT_OPTIONS } from '../support/renderApp';
import { findText, pressControl } from '../support/screenSteps';
import { openAdminScreen } from './openAdminScreen';

test('a visitor who has only an open visit leads to that visit', async () => {
  const organization = await createTestOrganization();
  await organization.createVisit();
  await openAdminScreen('Settings', organization);
  await pressControl('button', /^Privacy/);
  await pressControl('button', /Erase a visitor/);
  await userEvent.paste(await screen.findByLabelText('Name or phone', {}, WAIT_OPTIONS), 'herrera');
  await pressControl('button', /Tomás Herrera/);

  await pressControl('button', 'Open the visit');

  expect(await findText('Check out')).toBeOnTheScreen();
});
