import { screen, userEvent } from '@testing-library/react-native';
import { createTestOrganization } from '../support/apiFixtures';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

test('choosing a counter ends the search', async () => {
  const organization = await createTestOrganization();
  await organization.createVisit();
  await renderAppAs(organization, organization.security);
  await findText('Tomás Herrera');
  await userEvent.paste(screen.getByRole('searchbox'), 'Nowak');
  await findText('No matches');

  await pressControl('radio', /^On site/);

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(await findText('Tomás Herrera')).toBeOnTheScreen();
});
