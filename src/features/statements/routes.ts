import type { ScreenDefinitions } from '@/components/screen-definitions';

import { CheckScreen } from './check-screen';
import { OverviewScreen } from './overview-screen';
import { ReopenScreen } from './reopen-screen';
import { ServiceRecordScreen } from './service-record-screen';
import { StatementScreen } from './statement-screen';

export type StatementsRoutes = {
  /** Defaults to the user's own statement. */
  Statement: { month?: string; userId?: string } | undefined;
  StatementCheck: { userId: string; month: string };
  StatementOverview: { month?: string } | undefined;
  ReopenStatement: { userId: string; month: string };
  ServiceRecord: { clientId: string; month?: string };
};

export const statementsScreens: ScreenDefinitions<StatementsRoutes> = {
  Statement: { component: StatementScreen },
  StatementCheck: { component: CheckScreen },
  StatementOverview: { component: OverviewScreen, minimumRole: 'manager' },
  ReopenStatement: { component: ReopenScreen, presentation: 'sheet', minimumRole: 'manager' },
  ServiceRecord: { component: ServiceRecordScreen },
};
