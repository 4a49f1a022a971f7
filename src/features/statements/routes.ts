import type { ScreenDefinitions } from '@/components/screen-definitions';

export type StatementsRoutes = {
  /** Defaults to the user's own statement. An alert names a stored statement by `id`. */
  Statement: { month?: string; userId?: string; id?: string } | undefined;
  StatementOverview: { month?: string } | undefined;
  ServiceRecord: { clientId: string; month?: string };
};

export const statementsScreens: ScreenDefinitions<StatementsRoutes> = {};
