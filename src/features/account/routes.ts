import type { ScreenDefinitions } from '@/components/screen-definitions';

export type AccountRoutes = {
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  Licences: undefined;
};

export const accountScreens: ScreenDefinitions<AccountRoutes> = {};
