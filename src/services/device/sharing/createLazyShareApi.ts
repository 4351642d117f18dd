import { logError } from '../../../lib/async/logError';
import { ShareError } from '../../../lib/share/shareError';
import type { ShareApi } from '../../shareApi';

/** Calls `loadApi` on first use, and again after it has failed. */
export function createLazyShareApi(loadApi: () => Promise<ShareApi>): ShareApi {
  let apiPromise: Promise<ShareApi> | null = null;

  const getApi = (): Promise<ShareApi> =>
    (apiPromise ??= loadApi().catch((error: unknown) => {
      apiPromise = null;
      throw new ShareError('unreachable', `Firebase did not initialise: ${String(error)}`);
    }));

  return {
    call: async (name, request) => (await getApi()).call(name, request),
    watchShare(code, listener) {
      const subscription = getApi()
        .then((api) => api.watchShare(code, listener))
        .catch(logError);
      return () => void subscription.then((unsubscribe) => unsubscribe?.());
    },
  };
}
