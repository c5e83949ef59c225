import { createTestOrganization } from '../support/apiFixtures';
import { findText, pressControl, renderAppAs } from '../support/screenSteps';

test('an approval request asks for a decision only while its visit is pending', async () => {
  const organization = await createTestOrganization({ settings: { requireHostApproval: true } });
  const { host, createVisit } = organization;
  await createVisit({ name: 'Priya Raman', hostUserId: host.userId });
  const { id } = await createVisit({ name: 'Yusuf Karim', hostUserId: host.userId });
  await host.request('POST', `visits/${id}/transitions`, { action: 'approve' });
  await renderAppAs(organization, host);

  await pressControl('button', /^Notifications/);

  expect(await findText('Yusuf Karim was waiting for you')).toBeOnTheScreen();
  expect(await findText('Priya Raman is waiting for you')).toBeOnTheScreen();
});
