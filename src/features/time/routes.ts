import type { ScreenDefinitions } from '@/components/screen-definitions';

export type TimeRoutes = {
  TimeTracking: undefined;
  TimeEntryEditor: { id?: string; clientId?: string } | undefined;
};

export const timeScreens: ScreenDefinitions<TimeRoutes> = {};
