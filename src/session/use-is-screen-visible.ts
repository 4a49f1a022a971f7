import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsLocked } from './app-lock';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** True while the user can see the calling screen. Read receipts depend on it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  return isFocused && isInForeground && !isLocked;
}
