import { AppState } from 'react-native';

import type { LifecycleService } from './types';

export const lifecycle: LifecycleService = {
  onForeground(listener) {
    // iOS also passes through `inactive` for system sheets, without leaving the app.
    let wasInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'inactive') return;
      if (state === 'active' && wasInBackground) listener();
      wasInBackground = state === 'background';
    });
    return () => subscription.remove();
  },
};
