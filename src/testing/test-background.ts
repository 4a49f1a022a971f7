import type { BackgroundService } from '@/device/background-types';

export function createTestBackground(): BackgroundService {
  return { definePeriodicTask: jest.fn(), schedulePeriodicTask: jest.fn(async () => undefined) };
}
