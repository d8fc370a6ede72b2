import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type JSX } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ui';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeContext, createRuntime, useRuntimeEvents } from './runtime';
import type { Services } from './services/Services';
import { colors } from './theme';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): JSX.Element {
  const [runtime] = useState(() => createRuntime(services));
  const { queryClient, persistOptions } = runtime;
  useRuntimeEvents(runtime);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <RuntimeContext value={runtime}>
            <PersistQueryClientProvider
              client={queryClient}
              persistOptions={persistOptions}
              // What was restored is shown at once, and fetched again however recent it is.
              onSuccess={() =>
                queryClient.invalidateQueries({ refetchType: 'none' })
              }
            >
              <ErrorBoundary crashReporter={services.crashReporter}>
                <RootNavigator />
              </ErrorBoundary>
            </PersistQueryClientProvider>
          </RuntimeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
