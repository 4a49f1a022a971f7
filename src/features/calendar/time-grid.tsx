import { useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { joinClasses, toneBackgroundClasses } from '@/components/class-names';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { useDevice } from '@/device/device-context';
import { useFormat } from '@/i18n/use-format';
import type { Day } from '@/lib/dates';
import { useAccount } from '@/session/session-context';
import { tones, type Tone } from '@/theme/tokens';

import { agendaStyles, useOpenAgendaItem } from './agenda-item';
import { useCalendarState } from './calendar-context';
import { DayColumn } from './day-column';
import { getMinuteOfDay, MINUTES_PER_DAY } from './timeline-layout';

/** The left inset holds the hour labels. */
export const GRID_INSETS = { paddingLeft: 50, paddingRight: 8 };

const DAY_HOUR_HEIGHT = 60;
const WEEK_HOUR_HEIGHT = 48;
const WORKDAY_START_MINUTE = 7 * 60 + 45;
const EARLY_MORNING_MINUTE = 6 * 60;
const HOURS = Array.from({ length: 23 }, (_, index) => index + 1);

/** The working day from its start, moved so that the current time shows. A week keeps its mornings in view. */
function getFirstVisibleMinute(nowMinute: number | undefined, isWeek: boolean): number {
  if (nowMinute === undefined || nowMinute < EARLY_MORNING_MINUTE) return WORKDAY_START_MINUTE;
  const morningMinute = Math.min(WORKDAY_START_MINUTE, nowMinute - 30);
  return isWeek ? morningMinute : Math.max(morningMinute, nowMinute - 3 * 60);
}

/** The hours of one day or of a week, below a row with their holidays and absences. */
export function TimeGrid({ days }: { days: Day[] }) {
  const device = useDevice();
  const { timeZone } = useAccount();
  const { today } = useFormat();
  const { fontScale } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const isCompact = days.length > 1;
  const minuteHeight = (isCompact ? WEEK_HOUR_HEIGHT : DAY_HOUR_HEIGHT * Math.max(fontScale, 1)) / 60;

  function scrollToWorkingHours() {
    const nowMinute = days.includes(today) ? getMinuteOfDay(device.getNow(), today, timeZone) : undefined;
    const minute = getFirstVisibleMinute(nowMinute, isCompact);
    scrollView.current?.scrollTo({ y: minute * minuteHeight, animated: false });
  }

  return (
    <>
      <View className="flex-row border-b border-border" style={GRID_INSETS}>
        {days.map((day) => (
          <AllDayLabels key={day} day={day} isCompact={isCompact} />
        ))}
      </View>
      <ScrollView
        ref={scrollView}
        onContentSizeChange={scrollToWorkingHours}
        showsVerticalScrollIndicator={false}
      >
        <View className="flex-row" style={{ ...GRID_INSETS, height: MINUTES_PER_DAY * minuteHeight }}>
          {HOURS.map((hour) => (
            <View
              key={hour}
              aria-hidden
              className="absolute left-0 right-2 h-4 flex-row items-center"
              style={{ top: hour * 60 * minuteHeight - 8 }}
            >
              <Text
                variant="small"
                color="foreground-muted"
                maxFontSizeMultiplier={1}
                isTabular
                className="text-center"
                style={{ width: GRID_INSETS.paddingLeft }}
              >
                {String(hour).padStart(2, '0')}:00
              </Text>
              <View className="h-px flex-1 bg-border" />
            </View>
          ))}
          {days.map((day) => (
            <DayColumn key={day} day={day} minuteHeight={minuteHeight} isCompact={isCompact} />
          ))}
        </View>
      </ScrollView>
    </>
  );
}

function AllDayLabels({ day, isCompact }: { day: Day; isCompact: boolean }) {
  const { itemsByDay, holidayNamesByDay } = useCalendarState();
  const openItem = useOpenAgendaItem();
  const holidayName = holidayNamesByDay.get(day);
  const absences = itemsByDay.get(day)?.filter(({ kind }) => kind === 'absence');
  return (
    <View className="flex-1">
      {!!holidayName && (
        <View accessible aria-label={holidayName} className="pb-1">
          <AllDayLabel text={isCompact ? undefined : holidayName} icon="flag-outline" tone="danger" />
        </View>
      )}
      {absences?.map((absence) => (
        <Pressable
          key={absence.id}
          role="button"
          aria-label={`${absence.title}, ${absence.kindLabel}`}
          hitSlop={6}
          onPress={() => openItem(absence)}
          className="pb-1 active:opacity-70"
        >
          <AllDayLabel text={isCompact ? undefined : absence.title} {...agendaStyles.absence} />
        </Pressable>
      ))}
    </View>
  );
}

function AllDayLabel({ text, icon, tone }: { text: string | undefined; icon: IconName; tone: Tone }) {
  const { color } = tones[tone];
  return (
    <View
      className={joinClasses(
        'mx-px min-h-8 flex-row items-center gap-1.5 rounded-lg',
        text ? 'px-2.5' : 'justify-center',
        toneBackgroundClasses[tone],
      )}
    >
      <Icon name={icon} size={15} color={color} />
      {!!text && (
        <Text variant="caption" weight="bold" color={color} className="shrink">
          {text}
        </Text>
      )}
    </View>
  );
}
