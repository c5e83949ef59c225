import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** One line for each element with a serious or critical axe violation. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // Contrast is measured wrongly while a dialog fades in.
  await page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect?.getTiming().iterations === Infinity),
  );
  // The dropdown library's modal takes no name. Screen readers get SelectField's dialog instead.
  const isDropdownOpen = await page.getByTestId('select.search').isVisible();
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .disableRules(isDropdownOpen ? ['aria-dialog-name'] : [])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
