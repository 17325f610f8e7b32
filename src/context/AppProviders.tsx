import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { SheetHost } from '../components/SheetHost';
import type { Services } from '../platform/services';
import { LanguageProvider } from './LanguageContext';
import { PreferencesProvider } from './PreferencesContext';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './ThemeProvider';
import { ToastProvider } from './ToastContext';

/** The nesting sets the stacking order: screens, then sheets and the toast. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PreferencesProvider>
            <LanguageProvider>
              <ThemeProvider>
                <ToastProvider>
                  <ErrorBoundary>
                    <SheetHost>{children}</SheetHost>
                  </ErrorBoundary>
                </ToastProvider>
              </ThemeProvider>
            </LanguageProvider>
          </PreferencesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
