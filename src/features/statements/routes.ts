import type { ScreenDefinitions } from '@/components/screen-definitions';

export type StatementsRoutes = {
  Statement: { month?: string; userId?: string } | undefined;
};

export const statementsScreens: ScreenDefinitions<StatementsRoutes> = {};
