import type { Core } from '@linnet/core';
import type { Settings } from '@linnet/core/settings';
import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useTripReadyToast } from './components/downloads/useTrip';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorState } from './components/ui/ErrorState';
import { NativeUiContext, useNativeUi, type NativeUi } from './hooks/useNativeUi';
import { RootNavigator } from './navigation/RootNavigator';
import { MigrationScreen } from './screens/MigrationScreen';
import { useMigrationStore, type LoadCore } from './stores/coreLoader';
import { CoreProvider } from './stores/CoreProvider';
import { useSettings } from './stores/useSettings';
import { PALETTES } from './theme/palettes';
import { ThemeContext } from './theme/ThemeContext';

interface ThemedRootProps {
  theme: Settings['theme'];
  children: ReactNode;
}

function ThemedRoot({ theme, children }: ThemedRootProps): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  return (
    <ThemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={[styles.root, { backgroundColor: PALETTES[colorScheme].background }]}>
        {children}
      </View>
    </ThemeContext>
  );
}

function LoadedApp(): ReactNode {
  const theme = useSettings((settings) => settings.theme);
  const { setNativeTheme } = useNativeUi();
  useEffect(() => setNativeTheme(theme), [setNativeTheme, theme]);
  useTripReadyToast();
  return (
    <ThemedRoot theme={theme}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </ThemedRoot>
  );
}

type LaunchState =
  { step: 'loading' } | { step: 'failed'; error: unknown } | { step: 'ready'; core: Core };

interface AppProps {
  loadCore: LoadCore;
  nativeUi: NativeUi;
}

export function App({ loadCore, nativeUi }: AppProps): ReactNode {
  const [launch, setLaunch] = useState<LaunchState>({ step: 'loading' });

  const { migration } = useMigrationStore();

  useEffect(() => {
    if (launch.step !== 'loading') return;
    loadCore().then(
      (core) => setLaunch({ step: 'ready', core }),
      (error: unknown) => setLaunch({ step: 'failed', error }),
    );
  }, [launch.step, loadCore]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <NativeUiContext value={nativeUi}>
          {launch.step === 'ready' ? (
            <CoreProvider core={launch.core}>
              <LoadedApp />
            </CoreProvider>
          ) : (
            <ThemedRoot theme="system">
              {launch.step === 'loading' && migration && <MigrationScreen {...migration} />}
              {launch.step === 'failed' && (
                <ErrorState
                  title="Your library couldn’t be opened"
                  error={launch.error}
                  onRetry={() => setLaunch({ step: 'loading' })}
                />
              )}
            </ThemedRoot>
          )}
        </NativeUiContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
