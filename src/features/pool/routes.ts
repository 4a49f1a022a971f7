import type { ScreenDefinitions } from '@/components/screen-definitions';

import { AssignScreen } from './assign-screen';
import { PoolScreen } from './pool-screen';
import { ReleaseScreen } from './release-screen';

export type PoolRoutes = {
  Pool: undefined;
  ReleaseAssignment: { id: string };
  AssignAssignment: { id: string };
};

export const poolScreens: ScreenDefinitions<PoolRoutes> = {
  Pool: { component: PoolScreen },
  ReleaseAssignment: { component: ReleaseScreen, presentation: 'form' },
  AssignAssignment: { component: AssignScreen, presentation: 'form', minimumRole: 'coordinator' },
};
