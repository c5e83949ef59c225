import type { Page } from '@playwright/test';
import type { TestOrganization } from '../../test/support/apiFixtures';
import { getButton } from './steps';

/** Answers the file picker of the import screen. */
export async function chooseCsvFile(
  page: Page,
  lines: string[],
  buttonLabel = 'Choose file',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonLabel).click();
  const buffer = Buffer.from(lines.join('\n'));
  await (await fileChooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
}

export async function createFinishedVisit(
  { admin, createVisit }: TestOrganization,
  fields: object = {},
): Promise<string> {
  const { id } = await createVisit(fields);
  await admin.request('POST', `visits/${id}/transitions`, { action: 'check_out' });
  return id;
}
