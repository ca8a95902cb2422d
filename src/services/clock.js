import { AppState } from 'react-native';

export const clock = {
  now: () => Date.now(),
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
