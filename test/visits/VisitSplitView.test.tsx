import { screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createTestOrganization } from '../support/apiFixtures';
import { WAIT_OPTIONS } from '../support/renderApp';
import { pressControl, renderAppAs } from '../support/screenSteps';

beforeAll(() => Dimensions.set({ window: { width: 1180, height: 820, scale: 2, fontScale: 1 } }));

function findMessageInput(label: string) {
  return screen.findByLabelText(label, {}, WAIT_OPTIONS);
}

test('a message draft is kept while another visit is selected', async () => {
  const organization = await createTestOrganization();
  await organization.createVisit({ name: 'Priya Raman' });
  await organization.createVisit({ name: 'Yusuf Karim', hostUserId: organization.host.userId });
  await renderAppAs(organization, organization.security);
  await userEvent.paste(await findMessageInput('Message Anika Shah'), 'He has a laptop');

  await pressControl('button', /^Priya Raman/);
  await findMessageInput('Write a message');
  await pressControl('button', /^Yusuf Karim/);

  expect(await findMessageInput('Message Anika Shah')).toHaveDisplayValue('He has a laptop');
});
