import type { ScreenDefinitions } from '@/components/screen-definitions';

import type { AccountName } from './account-fields';
import { ChangePasswordScreen } from './change-password-screen';
import { DevicesScreen } from './devices-screen';
import { LicencesScreen } from './licences-screen';
import { ProfileScreen } from './profile-screen';
import { SettingsScreen } from './settings-screen';

export type SignedOutRoutes = { SignIn: undefined; PasswordReset: AccountName };

export type AccountRoutes = Record<
  'Settings' | 'Profile' | 'ChangePassword' | 'Devices' | 'Licences',
  undefined
>;

export const accountScreens: ScreenDefinitions<AccountRoutes> = {
  Settings: { component: SettingsScreen },
  Profile: { component: ProfileScreen },
  ChangePassword: { component: ChangePasswordScreen },
  Devices: { component: DevicesScreen },
  Licences: { component: LicencesScreen },
};
