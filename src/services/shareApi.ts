import type { Unsubscribe } from '../lib/async/emitter';
import type {
  ShareFunctionName,
  ShareRequests,
  ShareResponses,
  ShareStatus,
} from '../lib/share/shareContract';

export interface ShareSnapshot {
  status: ShareStatus;
  expiresAt: string;
}

/** The sharing server. Nothing connects before the first call. */
export interface ShareApi {
  /** Rejects with a ShareError. Without a connection the reason is `unreachable`, as for a server fault. */
  call<Name extends ShareFunctionName>(
    name: Name,
    request: ShareRequests[Name],
  ): Promise<ShareResponses[Name]>;
  /** Stays silent while offline and once the share is no longer readable, so no caller may depend on it alone. */
  watchShare(code: string, listener: (snapshot: ShareSnapshot) => void): Unsubscribe;
}
