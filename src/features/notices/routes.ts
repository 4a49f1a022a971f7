import type { ScreenDefinitions } from '@/components/screen-definitions';

import { NoticeEditorScreen } from './notice-editor-screen';
import { NoticeScreen } from './notice-screen';
import { NoticesScreen } from './notices-screen';

export type NoticesRoutes = {
  Notices: undefined;
  Notice: { id: string };
  NoticeEditor: { id?: string } | undefined;
};

export const noticesScreens: ScreenDefinitions<NoticesRoutes> = {
  Notices: { component: NoticesScreen },
  Notice: { component: NoticeScreen },
  NoticeEditor: { component: NoticeEditorScreen, presentation: 'form', minimumRole: 'coordinator' },
};
