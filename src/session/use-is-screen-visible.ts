import { useIsFocused } from '@react-navigation/native';

import { useIsInForeground } from '@/device/use-is-in-foreground';

import { useIsLocked } from './app-lock';

/** True while the user can see the calling screen. Read receipts depend on it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isInForeground = useIsInForeground();
  return isFocused && isInForeground && !isLocked;
}
