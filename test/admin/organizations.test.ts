import { requestSignInCode, signIn } from '../../src/store/session/openSession';
import { createAccount, createTestOrganization, readSignInCode } from '../support/apiFixtures';
import { renderApp } from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';
import { findText, pressControl } from '../support/screenSteps';

/** Renders the app signed in as a user without memberships. */
async function renderNewcomerApp() {
  const organization = await createTestOrganization();
  const newcomer = await createAccount('Lena Fischer');
  const { email } = newcomer;
  const device = await createTestDevice(organization);
  await device.store.dispatch(requestSignInCode(email));
  await device.store.dispatch(signIn(email, await readSignInCode(email)));
  await device.stopApp();
  renderApp(device.services);
  await pressControl('button', 'Check for invitations');
  await findText('No invitation has arrived yet.');
  return {
    newcomer,
    sendInvitation: () => organization.admin.request('POST', 'members', { email, role: 'user' }),
  };
}

test('"Check for invitations" finds one that was sent after sign-in', async () => {
  const { sendInvitation } = await renderNewcomerApp();
  await sendInvitation();

  await pressControl('button', 'Check for invitations');

  expect(await findText('Invited as Host')).toBeOnTheScreen();
});

test('a confirmed decline removes the invitation', async () => {
  const { newcomer, sendInvitation } = await renderNewcomerApp();
  await sendInvitation();
  await pressControl('button', 'Check for invitations');
  await pressControl('button', 'Decline the invitation to Northwind Labs');
  await findText('Decline this invitation?');

  await pressControl('button', 'Decline');

  await findText('Set up your front desk');
  expect((await newcomer.request('GET', '/me')).memberships).toEqual([]);
});
