import type { ScreenDefinitions } from '@/components/screen-definitions';

export type AbsencesRoutes = {
  Absences: undefined;
  Absence: { id: string };
  AbsenceEditor: { id?: string } | undefined;
  Approvals: undefined;
};

export const absencesScreens: ScreenDefinitions<AbsencesRoutes> = {};
