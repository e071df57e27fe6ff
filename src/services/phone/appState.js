import { AppState } from 'react-native';

export const appState = {
  // On iOS the app is still visible while 'inactive', for example under a system prompt.
  isForeground: () => ['active', 'inactive'].includes(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
