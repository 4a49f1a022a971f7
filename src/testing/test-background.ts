import type { BackgroundService } from '@/device/background-types';

export function createTestBackground(): BackgroundService {
  return {};
}
