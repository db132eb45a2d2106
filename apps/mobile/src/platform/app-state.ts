import { AppState } from 'react-native';

export const isInFront = (): boolean => AppState.currentState === 'active';

/** Hears the phone being locked or unlocked, and a tab being hidden or shown. Returns the way to stop. */
export function onFrontChange(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
