import { screen, waitFor } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakeBilling';
import { findText, pressControl } from '../support/screenSteps';
import { openAdminScreen } from '../admin/openAdminScreen';

/** The cached subscription is the server's 14-day trial; the fake returns the live one. */
async function renderScreen(initialState?: Parameters<typeof createFakeBilling>[0]) {
  const billing = createFakeBilling(initialState);
  await openAdminScreen('Subscription', undefined, { billing });
  return billing;
}

test.each([
  ['active', 'Active'],
  ['past_due', 'Payment due'],
  ['cancelled', 'Cancelled'],
] as const)('shows status %s as "%s"', async (status, label) => {
  await renderScreen({ subscription: { status } });

  expect(await findText(label)).toBeOnTheScreen();
});

test('shows a trial past its end as expired', async () => {
  await renderScreen({ subscription: { writableUntil: '2020-01-01T00:00:00Z' } });

  expect(await findText('Expired')).toBeOnTheScreen();
});

test('shows the cached plan when billing is unreachable', async () => {
  await renderScreen({ failureCode: 'NETWORK_UNAVAILABLE' });

  await findText(/last known state/);

  expect(screen.getByText(/Your trial has 14 days left/)).toBeOnTheScreen();
});

test('"Manage plan" opens the checkout', async () => {
  const billing = await renderScreen();

  await pressControl('button', 'Manage plan');

  await waitFor(() => expect(billing.state.managePlanCount).toBe(1));
});

test('shows why "Manage plan" was refused', async () => {
  const billing = await renderScreen();
  await findText('No payments yet');
  billing.state.failureCode = 'BILLING_NOT_CONFIGURED';

  await pressControl('button', 'Manage plan');

  expect(await findText(/Online billing is not set up/)).toBeOnTheScreen();
});
