import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { getYear } from '@/features/absences/balance';
import { useVacationBalance } from '@/features/absences/queries';
import { formatDuration, joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { addDays, getWeekStart } from '@/lib/dates';

import type { StaffEntry } from './queries';
import { staffStatusTones } from './status';

export function ProfileCard({
  entry: { id, displayName, role, status, monthMinutes, employment },
}: {
  entry: StaffEntry;
}) {
  const { t } = useTranslation();
  const { today, formatDay, formatNumber } = useFormat();
  const balance = useVacationBalance(id, getYear(today));
  const weekdays = [...(employment?.workingWeekdays ?? [])]
    .sort()
    .map((weekday) => formatDay(addDays(getWeekStart(today), weekday - 1), 'weekdayAbbreviation'));
  const figures = [
    {
      label: t('staff.monthHours'),
      value: monthMinutes === undefined ? undefined : formatDuration(monthMinutes),
    },
    { label: t('staff.weeklyHours'), value: employment && formatDuration(employment.weeklyMinutes) },
    { label: t('staff.vacationLeft'), value: balance && formatNumber(balance.remainingDays) },
  ];
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3.5">
        <Avatar name={displayName} size={60} />
        <View className="flex-1 items-start gap-1">
          <Text role="heading" variant="subtitle">
            {displayName}
          </Text>
          <Text variant="caption" color="foreground-muted">
            {joinParts(t(`roles.${role}`), weekdays.join(', '))}
          </Text>
          <Pill tone={staffStatusTones[status]} label={t(`staff.statuses.${status}`)} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-3 border-t border-border pt-3">
        {figures.map(({ label, value }) => (
          <View key={label} accessible className="flex-auto">
            <Text variant="heading" isTabular>
              {value ?? '–'}
            </Text>
            <Text variant="small" color="foreground-muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
