import type { ScreenDefinitions } from '@/components/screen-definitions';

import { StaffMemberScreen } from './staff-member-screen';

export type StaffRoutes = {
  StaffMember: { id: string };
};

export const staffScreens: ScreenDefinitions<StaffRoutes> = {
  StaffMember: { component: StaffMemberScreen, minimumRole: 'coordinator' },
};
