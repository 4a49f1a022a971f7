import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinClasses } from '@/components/class-names';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useDevice } from '@/device/device-context';
import { ConflictBar } from '@/features/sync/conflict-banner';
import { TimerBar } from '@/features/time/timer-bar';

import type { TabRoutes } from './routes';

const tabs = {
  Home: { icon: 'home', labelKey: 'navigation.home' },
  Clients: { icon: 'people', labelKey: 'navigation.clients' },
  Time: { icon: 'timer', labelKey: 'navigation.time' },
  Calendar: { icon: 'calendar', labelKey: 'navigation.calendar' },
  Staff: { icon: 'id-card', labelKey: 'navigation.staff' },
  More: { icon: 'grid', labelKey: 'navigation.more' },
} as const satisfies Record<keyof TabRoutes, object>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const activeName = state.routes[state.index]?.name;
  return (
    <View>
      {activeName !== 'Home' && <ConflictBar />}
      {activeName !== 'Home' && activeName !== 'Time' && <TimerBar />}
      <View
        role="tablist"
        className="flex-row border-t border-border bg-surface px-1 pt-2"
        style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      >
        {state.routes.map(({ key, name }) => {
          const { icon, labelKey } = tabs[name as keyof TabRoutes];
          const isActive = name === activeName;
          const color = isActive ? 'primary' : 'foreground-muted';
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={isActive}
              onPress={() => {
                device.playHaptic('selection');
                navigation.navigate(name);
              }}
              className="flex-1 items-center gap-0.5 active:opacity-70"
            >
              <View
                className={joinClasses(
                  'h-8 w-14 items-center justify-center rounded-full',
                  isActive ? 'bg-primary-soft' : 'bg-transparent',
                )}
              >
                <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <Text
                variant="small"
                weight={isActive ? 'heavy' : 'bold'}
                color={color}
                maxFontSizeMultiplier={1.2}
              >
                {t(labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
