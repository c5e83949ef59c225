import { test } from '../support/fixtures';
import { getButton } from '../support/steps';
import { captureScreen } from './support';

test('render error', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  // A null account makes the demo account picker throw while it renders.
  await page.route('**/dev/accounts', (route) =>
    route.fulfill({ json: [null], headers: { 'access-control-allow-origin': '*' } }),
  );
  const report = page.waitForResponse(
    (response) => response.url().endsWith('/diagnostics/errors') && response.status() === 204,
  );
  await page.reload();
  await report;
  await captureScreen(page, 'renderError');

  await getButton(page, 'Reload Gatebook').click();
  await page.getByText(/It happened again/).waitFor();
  await captureScreen(page, 'renderErrorRepeated');
});
