import { View } from 'react-native';

import { useFormat } from '@/i18n/use-format';
import { listWeekDays } from '@/lib/dates';

import { Text } from './text';

/** The column headings of a month grid. */
export function WeekdayNames() {
  const { today, formatDay } = useFormat();
  return (
    <View aria-hidden className="flex-row pb-1">
      {listWeekDays(today).map((day) => (
        <Text
          key={day}
          variant="small"
          color="foreground-muted"
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {formatDay(day, 'weekdayAbbreviation')}
        </Text>
      ))}
    </View>
  );
}
