import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { prepareDatabase } from '@/services/launch.service';
import type { Database, Dependencies } from '@/shared/types/dependencies';

import { ErrorScreen } from './ErrorScreen';
import { FONT_ASSETS } from './fonts';
import { LaunchedApp } from './LaunchedApp';
import { RenderErrorBoundary } from './RenderErrorBoundary';

export interface AppProps {
  adapters: Omit<Dependencies, 'database'>;
  /** Called at launch, and again on each retry after a failure. */
  openDatabase: () => Database | Promise<Database>;
}

type LaunchResult =
  { status: 'ready'; dependencies: Dependencies } | { status: 'failed'; error: unknown };

export function App({ adapters, openDatabase }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [launchResult, setLaunchResult] = useState<LaunchResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    createDependencies({ adapters, openDatabase }).then(
      (dependencies) => setLaunchResult({ status: 'ready', dependencies }),
      (error: unknown) => {
        adapters.logger.logError('database open or migration failed', error);
        setLaunchResult({ status: 'failed', error });
      },
    );
  }, [adapters, openDatabase, retryCount]);

  useEffect(() => {
    if (fontError) adapters.logger.logError('font loading failed', fontError);
  }, [adapters, fontError]);

  // The splash screen stays until ThemeProvider mounts.
  if (!launchResult || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {launchResult.status === 'ready' ? (
            <RenderErrorBoundary logger={adapters.logger}>
              <LaunchedApp dependencies={launchResult.dependencies} />
            </RenderErrorBoundary>
          ) : (
            <ErrorScreen
              title="Noonmark couldn’t open your data"
              message="Nothing has been erased. Check that your phone has free storage, then try again."
              error={launchResult.error}
              onRetry={() => setRetryCount(retryCount + 1)}
            />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

async function createDependencies({ adapters, openDatabase }: AppProps): Promise<Dependencies> {
  const dependencies = { ...adapters, database: await openDatabase() };
  await prepareDatabase(dependencies);
  return dependencies;
}
