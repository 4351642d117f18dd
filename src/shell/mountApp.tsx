import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { logError } from '../lib/async/logError';
import type { Runtime } from '../store/runtime';
import type { NativeViews } from '../ui/nativeViews';
import { AppRoot } from './AppRoot';

export function mountApp(runtime: Runtime, nativeViews: NativeViews): void {
  preventAutoHideAsync().catch(logError);
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppRoot runtime={runtime} nativeViews={nativeViews} />
    </SafeAreaProvider>
  ));
}
