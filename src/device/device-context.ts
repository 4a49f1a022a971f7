import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/lib/dates';

import type { DeviceServices } from './types';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceContext provider');
  return device;
}

/** The current time, renewed at each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): Date {
  const device = useDevice();
  const [now, setNow] = useState(device.getNow);
  useEffect(() => {
    const updateNow = () => setNow(device.getNow());
    const timer = setTimeout(updateNow, intervalMs - (now.getTime() % intervalMs));
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [device, intervalMs, now]);
  return now;
}
