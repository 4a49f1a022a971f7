import type { ScreenDefinitions } from '@/components/screen-definitions';

export type CalendarRoutes = {
  Assignment: { id: string };
  AssignmentEditor: { id?: string } | undefined;
  CalendarItem: { id: string };
  CalendarItemEditor: { id?: string } | undefined;
};

export const calendarScreens: ScreenDefinitions<CalendarRoutes> = {};
