import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TimeEntry } from '@/api/schema';
import { Button, IconButton } from '@/components/button';
import { HeroCard } from '@/components/card';
import { Text } from '@/components/text';
import { useNow } from '@/device/device-context';
import { useClientLookup } from '@/features/clients/queries';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getDay, getMinutesBetween } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { ElapsedTime } from './elapsed-time';
import type { TimerTarget } from './mutations';
import { REMINDER_AFTER_MINUTES } from './rules/timer';
import { TimerTargetSheet } from './timer-target-sheet';
import { useEntryTitle } from './use-entry-title';
import { useOpenDocumentation, useTimerControls } from './use-timer-actions';

export function TimerCard({ timer }: { timer: TimeEntry }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const client = useClientLookup()(timer.clientId);
  const title = useEntryTitle()(timer);
  const openDocumentation = useOpenDocumentation();
  const { togglePause, stop } = useTimerControls(timer);
  const [isSwitching, setIsSwitching] = useState(false);
  const isOverdue = getMinutesBetween(timer.start, useNow()) >= REMINDER_AFTER_MINUTES;

  return (
    <HeroCard className="gap-3">
      <View className="flex-row items-start gap-2">
        <Pressable
          role="button"
          disabled={!client}
          onPress={() => client && navigate('ClientFile', { id: client.id })}
          className="flex-1 gap-0.5 active:opacity-70"
        >
          <TimerStatus timer={timer} />
          <ElapsedTime timer={timer} variant="display" />
          <Text variant="caption" color="on-hero-muted">
            {joinParts(
              title,
              t(`time.activities.${timer.activity}`),
              timer.breakMin > 0 && t('time.breakMinutes', { minutes: timer.breakMin }),
            )}
          </Text>
        </Pressable>
        <IconButton
          icon="swap-horizontal"
          variant="onHero"
          label={t('time.timer.switchTimer')}
          onPress={() => setIsSwitching(true)}
        />
      </View>
      {isOverdue && (
        <Text variant="caption" weight="bold" color="accent">
          {t('time.timer.longRunning')}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <Button
          label={t('time.timer.stop')}
          icon="stop"
          variant="accent"
          size="small"
          onPress={() => stop.run(undefined)}
          className="grow"
        />
        <IconButton
          icon={timer.pausedAt ? 'play' : 'pause'}
          variant="onHero"
          label={t(timer.pausedAt ? 'time.timer.resume' : 'time.timer.pause')}
          onPress={togglePause.run}
        />
        {client && (
          <Button
            label={t('time.timer.document')}
            icon="create-outline"
            variant="onHero"
            size="small"
            onPress={() => openDocumentation(timer)}
            className="grow"
          />
        )}
      </View>
      {isSwitching && (
        <SwitchTimerSheet timer={timer} onSwitch={stop.run} onClose={() => setIsSwitching(false)} />
      )}
    </HeroCard>
  );
}

function TimerStatus({ timer }: { timer: TimeEntry }) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const { today, formatTime, formatDateTime } = useFormat();
  const since = timer.pausedAt ?? timer.start;
  const time = getDay(since, timeZone) === today ? formatTime(since) : formatDateTime(since);
  return (
    <View className="flex-row items-center gap-1.5">
      {!timer.pausedAt && <View className="h-1.5 w-1.5 rounded-full bg-accent" />}
      <Text variant="overline" color="accent" className="shrink">
        {t(timer.pausedAt ? 'time.timer.pausedSince' : 'time.timer.runningSince', { time })}
      </Text>
    </View>
  );
}

interface SwitchTimerSheetProps {
  timer: TimeEntry;
  onSwitch(target: TimerTarget): void;
  onClose(): void;
}

function SwitchTimerSheet({ timer, onSwitch, onClose }: SwitchTimerSheetProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  // Travel is usually followed by the visit, and a visit by travel.
  const activity = timer.activity === 'direct_contact' ? 'travel' : 'direct_contact';
  return (
    <TimerTargetSheet
      title={t('time.timer.switchTimer')}
      initialTarget={{ clientId: timer.clientId, assignmentId: timer.assignmentId, activity }}
      submitButton={{ label: t('time.timer.switchNow'), icon: 'swap-horizontal' }}
      onSubmit={(target) => {
        onClose();
        onSwitch(target);
      }}
      onClose={onClose}
    >
      <Text variant="caption" color="foreground-muted">
        {t('time.timer.switchMessage')}
      </Text>
      <Button
        label={t('time.timer.stopEarlier')}
        variant="ghost"
        size="small"
        onPress={() => {
          onClose();
          navigate('TimeEntryEditor', { id: timer.id });
        }}
      />
    </TimerTargetSheet>
  );
}
