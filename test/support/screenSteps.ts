import { screen, userEvent } from '@testing-library/react-native';
import type { AppServices } from '../../src/shared/platform/services';
import type { TestAccount, TestOrganization } from './apiFixtures';
import { renderApp, WAIT_OPTIONS } from './renderApp';
import { createTestDevice } from './testDevice';

/** Renders the app for an `account` that is signed in and synced. */
export async function renderAppAs(
  organization: TestOrganization,
  account: TestAccount,
  overrides: Partial<AppServices> = {},
) {
  const device = await createTestDevice(organization, overrides);
  await device.signIn(account);
  await device.stopApp();
  return { store: renderApp(device.services), network: device.network };
}

export function findText(text: string | RegExp) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

/** Presses the last match, which is the dialog's when one is open. */
export async function pressControl(role: 'button' | 'radio', name: string | RegExp): Promise<void> {
  const control = (await screen.findAllByRole(role, { name }, WAIT_OPTIONS)).at(-1);
  if (control) await userEvent.press(control);
}
