import type { ScreenDefinitions } from '@/components/screen-definitions';

import { SyncScreen } from './sync-screen';

export type SyncRoutes = { Sync: undefined };

export const syncScreens: ScreenDefinitions<SyncRoutes> = { Sync: { component: SyncScreen } };
