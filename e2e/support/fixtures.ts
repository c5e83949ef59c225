import {
  expect,
  test as baseTest,
  type BrowserContextOptions,
  type ConsoleMessage,
  type Page,
} from '@playwright/test';
import { startNetworkProxy } from '../../test/support/networkProxy';
import { getServerAddresses } from '../../test/support/temporaryServer';

export const VIEWPORTS = {
  ipadLandscape: { width: 1180, height: 820 },
  ipadPortrait: { width: 820, height: 1180 },
  phone: { width: 375, height: 812 },
};

export interface Device {
  page: Page;
  /** Cuts or restores the API only, so that the app can still be reloaded. */
  setOnline(isOnline: boolean): Promise<void>;
}

/** The browser itself logs each failed request, which tests cause on purpose. */
function isAppWarning(message: ConsoleMessage): boolean {
  const isRequestLog = /^(Failed to load resource|WebSocket connection)/.test(message.text());
  return ['warning', 'error'].includes(message.type()) && !isRequestLog;
}

/**
 * `openDevice` starts the app on a new device: an iPad in landscape, unless `options` differ.
 * An uncaught error or a console warning on a device fails the test.
 */
export const test = baseTest.extend<{
  openDevice(options?: BrowserContextOptions): Promise<Device>;
}>({
  async openDevice({ browser }, provideFixture) {
    const cleanups: (() => unknown)[] = [];
    const pageErrors = new Set<string>();

    await provideFixture(async (options) => {
      const network = await startNetworkProxy(getServerAddresses().apiUrl);
      const context = await browser.newContext({
        viewport: VIEWPORTS.ipadLandscape,
        locale: 'en-US',
        permissions: ['camera'],
        ...options,
      });
      cleanups.push(() => context.close(), network.close);
      await context.addInitScript(
        (apiUrl) => localStorage.setItem('apiUrl', apiUrl),
        network.apiUrl,
      );
      // A print dialog would block the page.
      await context.addInitScript(() => (window.print = () => {}));
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.add(error.stack ?? error.message));
      page.on('console', (message) => {
        if (isAppWarning(message)) pageErrors.add(message.text());
      });
      await page.goto(process.env.PREVIEW_URL ?? '');

      async function setOnline(isOnline: boolean) {
        const mode = isOnline ? 'online' : 'offline';
        network.setMode(mode);
        await page.evaluate((eventName) => dispatchEvent(new Event(eventName)), mode);
      }
      return { page, setOnline };
    });

    for (const cleanUp of cleanups) await cleanUp();
    expect([...pageErrors], 'errors and warnings on a device').toEqual([]);
  },
});

export { expect };
