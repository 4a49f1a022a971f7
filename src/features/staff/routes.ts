import type { ScreenDefinitions } from '@/components/screen-definitions';

export type StaffRoutes = {
  StaffMember: { id: string };
};

export const staffScreens: ScreenDefinitions<StaffRoutes> = {};
