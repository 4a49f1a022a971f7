import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { formatDuration } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getWeekStart } from '@/lib/dates';

import type { DaySummary } from './rules/week';
import type { WorkingTimeHint } from './rules/working-time';

/** A day's name and total, and its working-time hints. */
export function DayHeader({ summary: { day, workedMinutes, hints } }: { summary: DaySummary }) {
  const { t } = useTranslation();
  const { today, formatRelativeDay } = useFormat();
  const isThisWeek = getWeekStart(day) === getWeekStart(today);

  function getHintText(hint: WorkingTimeHint): string {
    switch (hint.kind) {
      case 'long_day':
        return t('time.hints.long_day');
      case 'short_break':
        return t('time.hints.short_break', { hours: hint.aboveMinutes / 60, minutes: hint.requiredMinutes });
      case 'short_rest':
        return t('time.hints.short_rest', { duration: formatDuration(hint.restMinutes) });
    }
  }

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={formatRelativeDay(day, isThisWeek ? 'weekday' : 'weekdayLong')}
        trailing={
          <Text weight="bold" color="primary" isTabular>
            {t('time.hours', { duration: formatDuration(workedMinutes) })}
          </Text>
        }
      />
      {hints.length > 0 && (
        <Banner icon="cafe" title={t('time.hints.title')} message={hints.map(getHintText).join(' ')} />
      )}
    </View>
  );
}
