import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDevice } from '@/device/device-context';

const queryKey = ['cameraPermission'];

export function useCameraPermission() {
  const { media } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({ queryKey, queryFn: media.getCameraPermission });

  // The user changes it in the system settings, while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<boolean> {
    const result = await media.requestCameraPermission();
    queryClient.setQueryData(queryKey, result);
    return result === 'granted';
  }

  return { isBlocked: permission === 'blocked', requestPermission };
}
