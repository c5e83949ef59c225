import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import RenderErrorBoundary from '../../src/features/diagnostics/components/RenderErrorBoundary';
import { createHttpClient } from '../../src/shared/api/httpClient';
import { createErrorReport, createErrorReporter } from '../../src/shared/diagnostics/errorReports';
import '../../src/shared/i18n/i18n';
import { startNetworkProxy } from '../support/networkProxy';
import { getServerAddresses } from '../support/temporaryServer';

const { apiUrl } = getServerAddresses();
const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 1180, height: 820 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

afterEach(() => jest.restoreAllMocks());

describe('an error report', () => {
  test.each([
    new Error('no badge for Tomás Herrera'),
    new Error('invalid note:\n    at Herrera (lobby:10:30)'),
    Object.assign(new Error('failed'), { name: 'Tomás Herrera', visitor: 'Herrera' }),
    'Tomás Herrera',
  ])('holds no visitor name for %p', (error) => {
    expect(JSON.stringify(createErrorReport(error, 'render'))).not.toContain('Herrera');
  });

  test('keeps the function and position of Hermes frames', () => {
    const stack = `TypeError: failed
    at VisitRow (address at /var/containers/Gatebook.app/main.jsbundle:1:48213)
    at map (native)`;

    const report = createErrorReport(Object.assign(new TypeError('failed'), { stack }), 'fatal');

    expect(report).toMatchObject({ errorType: 'TypeError', frames: ['VisitRow@1:48213'] });
  });

  test('is accepted by the server', async () => {
    const data = createErrorReport(new Error('failed'), 'render');

    const request = createHttpClient(apiUrl)({ method: 'POST', url: '/diagnostics/errors', data });

    await expect(request).resolves.toBeFalsy();
  });

  test('that cannot be sent raises no further error', async () => {
    const network = await startNetworkProxy(apiUrl);
    network.setMode('offline');

    const report = createErrorReporter(network.apiUrl)(new Error('failed'), 'render');

    await expect(report.finally(network.close)).resolves.toBeUndefined();
  });
});

describe('a screen that fails to render', () => {
  function renderFailingScreen() {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const reportError = jest.fn(async () => {});
    const getTitle = jest.fn<string, []>(() => {
      throw new TypeError('failed');
    });
    const FailingScreen = () => <Text>{getTitle()}</Text>;
    render(
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <RenderErrorBoundary reportError={reportError}>
          <FailingScreen />
        </RenderErrorBoundary>
      </SafeAreaProvider>,
    );
    return { reportError, getTitle };
  }

  const pressReload = () =>
    userEvent.press(screen.getByRole('button', { name: 'Reload Gatebook' }));

  test('is reported', () => {
    const { reportError } = renderFailingScreen();

    expect(reportError).toHaveBeenCalledWith(expect.any(TypeError), 'render');
  });

  test('is shown again after a reload', async () => {
    renderFailingScreen().getTitle.mockReturnValue('Front desk');

    await pressReload();

    expect(screen.getByText('Front desk')).toBeOnTheScreen();
  });

  test('gives further advice when it fails again', async () => {
    renderFailingScreen();

    await pressReload();

    expect(screen.getByText(/It happened again/)).toBeOnTheScreen();
  });
});
