import type { ScreenDefinitions } from '@/components/screen-definitions';

import { AbsenceEditorScreen } from './absence-editor-screen';
import { AbsenceScreen } from './absence-screen';
import { AbsencesScreen } from './absences-screen';
import { ApprovalsScreen } from './approvals-screen';
import { TeamAbsencesScreen } from './team-absences-screen';
import type { AbsencePreset } from './use-absence-form';

export type AbsencesRoutes = {
  Absences: undefined;
  Absence: { id: string };
  AbsenceEditor: ({ id?: string } & AbsencePreset) | undefined;
  Approvals: undefined;
  TeamAbsences: undefined;
};

export const absencesScreens: ScreenDefinitions<AbsencesRoutes> = {
  Absences: { component: AbsencesScreen },
  Absence: { component: AbsenceScreen },
  AbsenceEditor: { component: AbsenceEditorScreen, presentation: 'form' },
  Approvals: { component: ApprovalsScreen, minimumRole: 'coordinator' },
  TeamAbsences: { component: TeamAbsencesScreen, minimumRole: 'coordinator' },
};
