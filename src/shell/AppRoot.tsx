import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { RuntimeProvider } from '../hooks/useRuntime';
import { translate } from '../i18n/translate';
import { logError } from '../lib/async/logError';
import type { Runtime } from '../store/runtime';
import { ThemeProvider, THEMES } from '../theme/theme';
import { NativeViewsProvider, type NativeViews } from '../ui/nativeViews';
import { AppNavigation } from './AppNavigation';
import { FailureScreen } from './FailureScreen';
import { StartupGate } from './StartupGate';

interface AppRootProps {
  runtime: Runtime;
  nativeViews: NativeViews;
  /** The routes to open on. The default is the Dashboard. */
  initialNavigationState?: InitialState;
}

/** Needs a safe-area provider above it. */
export function AppRoot({ runtime, nativeViews, initialNavigationState }: AppRootProps): ReactElement {
  const theme = THEMES[useStore(runtime.settings.state, (settings) => settings.theme)];

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <RuntimeProvider value={runtime}>
        <NativeViewsProvider value={nativeViews}>
          <ThemeProvider value={theme}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            <StartupGate>
              <ErrorBoundary
                onError={logError}
                fallbackRender={({ resetErrorBoundary }) => (
                  <FailureScreen
                    title={translate('common.renderFailure.title')}
                    message={translate('common.renderFailure.message')}
                    actionLabel={translate('common.renderFailure.action')}
                    onAction={() => resetErrorBoundary()}
                  />
                )}
              >
                <AppNavigation initialState={initialNavigationState} />
              </ErrorBoundary>
            </StartupGate>
          </ThemeProvider>
        </NativeViewsProvider>
      </RuntimeProvider>
    </GestureHandlerRootView>
  );
}
