import type { Page } from '@playwright/test';
import { signIn } from '../support/steps';
import { openMenuScreen } from './support';

/** Each is at or near the maxLength of its rule in TEXT_RULES. */
export const LONG_NAMES = {
  person: 'Maximiliana Featherstonehaugh-Cholmondeley de la Santísima Trinidad y Villanueva',
  department: 'Regulatory Affairs, Pharmacovigilance and Clinical Operation',
  organization: 'Saint Bartholomew’s International School of Arts and Science, North Campus Annex',
};

export async function signInAndOpen(
  page: Page,
  account: { email: string },
  menuLabel: string,
): Promise<void> {
  await signIn(page, account);
  await openMenuScreen(page, menuLabel);
}
