import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { Routes, ScreenDefinition } from '@/components/screen-definitions';
import { CalendarScreen } from '@/features/calendar/calendar-screen';
import { ClientsScreen } from '@/features/clients/clients-screen';
import { DashboardScreen } from '@/features/dashboard/dashboard-screen';
import { MoreScreen } from '@/features/more/more-screen';
import { StaffScreen } from '@/features/staff/staff-screen';
import { TimeScreen } from '@/features/time/time-screen';
import { useAccount } from '@/session/session-context';

import { screenDefinitions, type TabRoutes } from './routes';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

/**
 * None of these is a native modal, which would appear above the app lock. Without an explicit
 * `card`, a route becomes one when a tapped notification opens it while a sheet is open.
 */
const optionsByPresentation: Record<'page' | 'form' | 'sheet', NativeStackNavigationOptions> = {
  page: { presentation: 'card' },
  form: { presentation: 'card', animation: 'slide_from_bottom', animationDuration: 250 },
  sheet: {
    presentation: 'containedTransparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  },
};

/** iOS 26 would start its back swipe anywhere on the screen, against drawing, panning and selecting text. */
const stackOptions: NativeStackNavigationOptions = { headerShown: false, fullScreenGestureEnabled: false };

function Tabs() {
  const { isCoordinator } = useAccount();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      {!isCoordinator && <Tab.Screen name="Time" component={TimeScreen} />}
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      {isCoordinator && <Tab.Screen name="Staff" component={StaffScreen} />}
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const { isCoordinator, isManager } = useAccount();
  const hasReducedMotion = useReducedMotion();
  const hasRole = { caseworker: true, coordinator: isCoordinator, manager: isManager };
  const definitions = Object.entries(screenDefinitions) as [keyof Routes, ScreenDefinition<keyof Routes>][];
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {definitions
        .filter(([, definition]) => hasRole[definition.minimumRole ?? 'caseworker'])
        .map(([name, { component, presentation }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{
              ...optionsByPresentation[presentation ?? 'page'],
              ...(hasReducedMotion && { animation: 'fade' }),
            }}
          />
        ))}
    </Stack.Navigator>
  );
}
