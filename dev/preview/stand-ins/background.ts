import type { BackgroundService } from '@/device/background-types';

/** A browser tab keeps its socket while it is hidden, so the preview needs no periodic task. */
export const background: BackgroundService = {
  definePeriodicTask: () => undefined,
  schedulePeriodicTask: async () => undefined,
};
