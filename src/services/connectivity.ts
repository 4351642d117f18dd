import type { Unsubscribe } from '../lib/async/emitter';

/** Online means that the phone has a network, which need not reach the internet. */
export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Reports the current state, then each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
