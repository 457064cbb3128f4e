import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import type { Lifecycle, LifecycleState } from '../services/lifecycle';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

/** Call before the first render: the splash screen then stays until hideSplashScreen. */
export function createLifecycle(): Lifecycle {
  preventAutoHideAsync();
  return {
    getState: () => toLifecycleState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
    interceptBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    hideSplashScreen: hide,
  };
}
