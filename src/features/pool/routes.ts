import type { ScreenDefinitions } from '@/components/screen-definitions';

export type PoolRoutes = {
  Pool: undefined;
};

export const poolScreens: ScreenDefinitions<PoolRoutes> = {};
