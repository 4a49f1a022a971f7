import type { NavigatorScreenParams } from '@react-navigation/native';

import { absencesScreens, type AbsencesRoutes } from '@/features/absences/routes';
import { accountScreens, type AccountRoutes } from '@/features/account/routes';
import { calendarScreens, type CalendarRoutes } from '@/features/calendar/routes';
import { clientsScreens, type ClientsRoutes } from '@/features/clients/routes';
import { documentationScreens, type DocumentationRoutes } from '@/features/documentation/routes';
import { filesScreens, type FilesRoutes } from '@/features/files/routes';
import { fleetScreens, type FleetRoutes } from '@/features/fleet/routes';
import { messagesScreens, type MessagesRoutes } from '@/features/messages/routes';
import { noticesScreens, type NoticesRoutes } from '@/features/notices/routes';
import { poolScreens, type PoolRoutes } from '@/features/pool/routes';
import { staffScreens, type StaffRoutes } from '@/features/staff/routes';
import { statementsScreens, type StatementsRoutes } from '@/features/statements/routes';
import { syncScreens, type SyncRoutes } from '@/features/sync/routes';
import { tasksScreens, type TasksRoutes } from '@/features/tasks/routes';
import { timeScreens, type TimeRoutes } from '@/features/time/routes';

export type TabRoutes = Record<'Home' | 'Clients' | 'Time' | 'Calendar' | 'Staff' | 'More', undefined>;

type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AbsencesRoutes &
  AccountRoutes &
  CalendarRoutes &
  ClientsRoutes &
  DocumentationRoutes &
  FilesRoutes &
  FleetRoutes &
  MessagesRoutes &
  NoticesRoutes &
  PoolRoutes &
  StaffRoutes &
  StatementsRoutes &
  SyncRoutes &
  TasksRoutes &
  TimeRoutes;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads its route types from here.
    interface RootParamList extends RootRoutes {}
  }
}

export const screenDefinitions = {
  ...absencesScreens,
  ...accountScreens,
  ...calendarScreens,
  ...clientsScreens,
  ...documentationScreens,
  ...filesScreens,
  ...fleetScreens,
  ...messagesScreens,
  ...noticesScreens,
  ...poolScreens,
  ...staffScreens,
  ...statementsScreens,
  ...syncScreens,
  ...tasksScreens,
  ...timeScreens,
};
