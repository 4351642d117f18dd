import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { useRuntime } from '../hooks/useRuntime';
import { translate } from '../i18n/translate';
import { logError } from '../lib/async/logError';
import { FONT_ASSETS } from '../theme/fontAssets';
import { LoadingPanel } from '../ui/StatusPanel';
import { FailureScreen } from './FailureScreen';

const STARTUP_TIMEOUT_MS = 15_000;

/** Renders `children` once the fonts and the stores have loaded. A start that outlasts the timeout still opens the app. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const [status, setStatus] = useState<'loading' | 'failed' | 'ready'>('loading');

  const startApp = useCallback(async () => {
    setStatus('loading');
    const timerId = setTimeout(() => setStatus('failed'), STARTUP_TIMEOUT_MS);
    try {
      await Promise.all([loadAsync(FONT_ASSETS), runtime.start()]);
      setStatus('ready');
    } catch (error) {
      logError(error);
      setStatus('failed');
    } finally {
      clearTimeout(timerId);
    }
  }, [runtime]);

  useEffect(() => void startApp(), [startApp]);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  if (status === 'ready') return children;
  if (status === 'loading') return <LoadingPanel />;
  return (
    <FailureScreen
      title={translate('common.startFailure.title')}
      message={translate('common.startFailure.message')}
      actionLabel={translate('common.retry')}
      onAction={() => void startApp()}
    />
  );
}
