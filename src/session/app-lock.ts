import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device/device-context';
import { MINUTE_MS } from '@/lib/dates';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

export const IsLockedContext = createContext(false);

/** Screens stay mounted under the lock, so they check this before they count anything as seen. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}

export function useLockState(startsLocked: boolean): { isLocked: boolean; unlock(): void } {
  const device = useDevice();
  const [isLocked, setIsLocked] = useState(startsLocked);

  useEffect(() => {
    let backgroundSinceMs: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      const nowMs = device.getNow().getTime();
      if (state === 'background') backgroundSinceMs ??= nowMs;
      if (state !== 'active' || backgroundSinceMs === undefined) return;
      const elapsedMs = nowMs - backgroundSinceMs;
      backgroundSinceMs = undefined;
      // A negative time means that the clock was set back.
      if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) setIsLocked(true);
    });
    return () => subscription.remove();
  }, [device]);

  return { isLocked, unlock: () => setIsLocked(false) };
}
