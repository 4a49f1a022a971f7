import type { BackgroundService } from './background-types';

export const background: BackgroundService = {};
