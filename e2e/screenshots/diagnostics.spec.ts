import { getButton } from '../support/steps';
import { test } from './fixtures';
import { captureScreen } from './support';

test('render error', async ({ openDevice, viewport }) => {
  const { page } = await openDevice({ viewport });
  // React logs the error that this test causes.
  page.removeAllListeners('console');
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
  await captureScreen(page, 'renderError-repeated');
});
