import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppVisibility } from '../system';

function toVisibility(status: AppStateStatus): AppVisibility {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const deviceLifecycle: AppLifecycle = {
  getVisibility: () => toVisibility(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toVisibility(status)));
    return () => subscription.remove();
  },
};
