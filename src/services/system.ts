import type { Unsubscribe } from '../lib/async/emitter';
import type { LocalePreferences } from '../lib/time/dateFormatter';

/** `inactive` occurs on iOS only, under a system dialog, Control Center or an incoming call. */
export type AppVisibility = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getVisibility(): AppVisibility;
  subscribe(listener: (visibility: AppVisibility) => void): Unsubscribe;
}

export interface SystemService {
  platform: 'ios' | 'android';
  osVersion: string;
  appVersion: string;
  locale: LocalePreferences;
  createId(): string;
  openAppSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. Each feature uses its own `tag`. */
  keepScreenAwake(tag: string): Unsubscribe;
  copyText(text: string): Promise<void>;
  /** Opens the system share sheet. Resolves whether or not the user shares. */
  shareText(message: string): Promise<void>;
}
