import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TimeEntry } from '@/api/schema';
import { IconButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format';

import { ElapsedTime } from './elapsed-time';
import { useRunningTimer } from './queries';
import { useEntryTitle } from './use-entry-title';
import { useOpenTimeScreen, useTimerControls } from './use-timer-actions';

/** Renders nothing while no timer runs. */
export function TimerBar() {
  const timer = useRunningTimer().data;
  return timer ? <RunningTimerBar timer={timer} /> : null;
}

function RunningTimerBar({ timer }: { timer: TimeEntry }) {
  const { t } = useTranslation();
  const title = useEntryTitle()(timer);
  const openTimeScreen = useOpenTimeScreen();
  const { stop } = useTimerControls(timer);
  const status = t(timer.pausedAt ? 'time.timer.paused' : 'time.timer.running');
  return (
    <View className="flex-row items-center gap-2 bg-hero py-1 pl-4 pr-3">
      <Pressable
        role="button"
        aria-label={joinParts(status, title)}
        onPress={() => openTimeScreen()}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-70"
      >
        <Icon name={timer.pausedAt ? 'pause' : 'timer-outline'} size={18} color="accent" />
        <ElapsedTime timer={timer} weight="heavy" />
        <Text variant="caption" color="on-hero-muted" numberOfLines={1} className="flex-1">
          {joinParts(title, timer.pausedAt ? status : t(`time.activities.${timer.activity}`))}
        </Text>
      </Pressable>
      <IconButton
        icon="stop"
        variant="onHero"
        label={t('time.timer.stopTimer')}
        onPress={() => stop.run(undefined)}
      />
    </View>
  );
}
