import type { BackgroundService } from '@/device/background-types';

export const background: BackgroundService = {};
