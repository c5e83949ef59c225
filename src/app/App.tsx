import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import RenderErrorBoundary from '../features/diagnostics/components/RenderErrorBoundary';
import { createErrorReporter } from '../shared/diagnostics/errorReports';
import { installGlobalErrorHandler } from '../shared/diagnostics/installGlobalErrorHandler';
import '../shared/i18n/i18n';
import { ServicesContext, type AppServices } from '../shared/platform/services';
import { createStore } from '../store/store';
import SessionGate from './SessionGate';
import ThemeProvider from './ThemeProvider';

interface AppProps {
  services: AppServices;
  /** Rendered over the app, inside its providers. */
  children?: ReactNode;
}

void preventAutoHideAsync();

export default function App({ services, children }: AppProps) {
  const [store] = useState(() => createStore(services));
  const [reportError] = useState(() => createErrorReporter(services.apiUrl));
  useEffect(() => installGlobalErrorHandler(reportError), [reportError]);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <RenderErrorBoundary reportError={reportError}>
                  <SessionGate />
                  {children}
                </RenderErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
