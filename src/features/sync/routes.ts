import type { ScreenDefinitions } from '@/components/screen-definitions';

export type SyncRoutes = {
  Sync: undefined;
};

export const syncScreens: ScreenDefinitions<SyncRoutes> = {};
