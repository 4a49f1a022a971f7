import type { ScreenDefinitions } from '@/components/screen-definitions';

import { AddMembersScreen } from './add-members-screen';
import { GroupDetailsScreen } from './group-details-screen';
import { MessagesScreen } from './messages-screen';
import { NewGroupScreen } from './new-group-screen';
import { NewThreadScreen } from './new-thread-screen';
import { ThreadScreen } from './thread-screen';

export type MessagesRoutes = {
  Messages: undefined;
  /** With `colleagueId`, a direct thread that does not exist yet opens empty. */
  Thread: { id: string; colleagueId?: string };
  NewThread: undefined;
  NewGroup: undefined;
  GroupDetails: { id: string };
  AddMembers: { id: string };
};

export const messagesScreens: ScreenDefinitions<MessagesRoutes> = {
  Messages: { component: MessagesScreen },
  Thread: { component: ThreadScreen },
  NewThread: { component: NewThreadScreen, presentation: 'form' },
  NewGroup: { component: NewGroupScreen, presentation: 'form' },
  GroupDetails: { component: GroupDetailsScreen },
  AddMembers: { component: AddMembersScreen, presentation: 'form' },
};
