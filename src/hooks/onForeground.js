import { AppState } from 'react-native';

/** Calls the listener each time the app comes back to the front. Returns a function that stops. */
export default function onForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
