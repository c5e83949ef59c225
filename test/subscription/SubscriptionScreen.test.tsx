import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createFakeBilling } from '../../dev/fakeBilling';
import SubscriptionScreen from '../../src/features/subscription/screens/SubscriptionScreen';
import '../../src/shared/i18n/i18n';
import { ServicesContext } from '../../src/shared/platform/services';
import { requestSignInCode, signIn } from '../../src/store/session/openSession';
import { createStore } from '../../src/store/store';
import { CurrentTimeContext, WorkspaceContext } from '../../src/store/workspace';
import { createAccount, readSignInCode } from '../support/apiFixtures';
import { createTestServices } from '../support/testServices';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

const Stack = createNativeStackNavigator();
configure({ asyncUtilTimeout: 20_000 });

// The query cache and the skeleton leave timers behind.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

/** The cached subscription is the server's 14-day trial; `billing` answers for the live one. */
async function renderScreen(billing: ReturnType<typeof createFakeBilling>): Promise<void> {
  const admin = await createAccount('Dana Okafor');
  admin.orgId = (await admin.request('POST', '/orgs', { name: 'Acme', timezone: 'UTC' })).id;
  const changes = await admin.request('GET', '/changes');
  const workspace = {
    ...changes,
    profile: await admin.request('GET', '/me'),
    actor: changes.members[0],
    namesById: {},
    isReadOnly: false,
  };
  const { services } = createTestServices({ billing });
  const store = createStore(services);
  await store.dispatch(requestSignInCode(admin.email));
  await store.dispatch(signIn(admin.email, await readSignInCode(admin.email)));

  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <WorkspaceContext value={workspace}>
          <CurrentTimeContext value={Date.now()}>
            <NavigationContainer>
              <Stack.Navigator>
                <Stack.Screen name="Subscription" component={SubscriptionScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </CurrentTimeContext>
        </WorkspaceContext>
      </Provider>
    </ServicesContext>,
  );
}

test.each([
  ['active', 'Active'],
  ['past_due', 'Payment due'],
  ['cancelled', 'Cancelled'],
] as const)('shows status %s as "%s"', async (status, label) => {
  await renderScreen(createFakeBilling({ subscription: { status } }));

  expect(await screen.findByText(label)).toBeTruthy();
});

test('shows a trial past its end as expired', async () => {
  await renderScreen(
    createFakeBilling({ subscription: { writableUntil: '2020-01-01T00:00:00Z' } }),
  );

  expect(await screen.findByText('Expired')).toBeTruthy();
});

test('shows the cached plan when billing is unreachable', async () => {
  await renderScreen(createFakeBilling({ failureCode: 'NETWORK_UNAVAILABLE' }));

  await screen.findByText(/last known state/);

  expect(screen.getByText(/Your trial has 14 days left/)).toBeTruthy();
});

test('"Manage plan" opens the checkout', async () => {
  const billing = createFakeBilling();
  await renderScreen(billing);
  await screen.findByText('No payments yet');

  fireEvent.press(screen.getByRole('button', { name: 'Manage plan' }));

  await waitFor(() => expect(billing.state.managePlanCount).toBe(1));
});

test('shows why "Manage plan" was refused', async () => {
  const billing = createFakeBilling();
  await renderScreen(billing);
  await screen.findByText('No payments yet');
  billing.state.failureCode = 'BILLING_NOT_CONFIGURED';

  fireEvent.press(screen.getByRole('button', { name: 'Manage plan' }));

  expect(await screen.findByText(/Online billing is not set up/)).toBeTruthy();
});
