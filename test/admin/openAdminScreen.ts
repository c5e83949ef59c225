import type { AppServices } from '../../src/shared/platform/services';
import { createTestOrganization, type TestOrganization } from '../support/apiFixtures';
import { pressControl, renderAppAs } from '../support/screenSteps';

/** Renders the app for the admin of `organization`, or of a new one, and opens a menu screen. */
export async function openAdminScreen(
  menuLabel: string,
  organization?: TestOrganization,
  overrides: Partial<AppServices> = {},
) {
  organization ??= await createTestOrganization();
  const app = await renderAppAs(organization, organization.admin, overrides);
  await pressControl('button', menuLabel);
  return app;
}
