import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Assignment } from '@/api/schema';
import { Card } from '@/components/card';
import { PendingMark } from '@/components/pill';
import { Text } from '@/components/text';
import type { Cached } from '@/database/read-records';
import { getAssignmentKindLabel } from '@/features/calendar/assignment-kind';
import { useClientLookup } from '@/features/clients/queries';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getDay, getDayOfMonth, getMonthOfDay, type Day } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

export function getPlace({ postcode, town }: Pick<Assignment, 'postcode' | 'town'>): string {
  return [postcode, town].filter(Boolean).join(' ');
}

interface PoolCardProps {
  assignment: Cached<'assignment'>;
  /** Follows the client and the place. */
  note?: string;
  /** A Pill before the buttons. */
  status?: ReactNode;
  buttons?: ReactNode;
  /** The summary does not open the assignment. */
  isStatic?: boolean;
}

/** It names the client only to a user who reads that client. */
export function PoolCard({ assignment, note, status, buttons, isStatic }: PoolCardProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTimeRange } = useFormat();
  const { timeZone } = useAccount();
  const client = useClientLookup()(assignment.clientId);
  const subtitle = joinParts(client?.name, getPlace(client ?? assignment), note);
  return (
    <Card className="gap-3">
      <Pressable
        role={isStatic ? undefined : 'button'}
        disabled={isStatic}
        onPress={() => navigate('Assignment', { id: assignment.id })}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <DayTile day={getDay(assignment.start, timeZone)} />
        <View className="flex-1">
          <View className="flex-row flex-wrap gap-x-1">
            <Text weight="bold">{getAssignmentKindLabel(t, assignment.kind)} ·</Text>
            <Text weight="bold">{formatTimeRange(assignment.start, assignment.end)}</Text>
          </View>
          {!!subtitle && (
            <Text variant="caption" color="foreground-muted">
              {subtitle}
            </Text>
          )}
        </View>
        {assignment.isPending && <PendingMark />}
      </Pressable>
      {(status || buttons) && (
        <View className="flex-row flex-wrap items-center gap-2">
          {status}
          <View className="max-w-full grow flex-row flex-wrap justify-end gap-2">{buttons}</View>
        </View>
      )}
    </Card>
  );
}

function DayTile({ day }: { day: Day }) {
  const { today, formatDay } = useFormat();
  const isOtherMonth = getMonthOfDay(day) !== getMonthOfDay(today);
  const textProps = { color: 'primary', maxFontSizeMultiplier: 1.3 } as const;
  return (
    <View className="min-h-[52px] min-w-[52px] items-center justify-center rounded-control bg-primary-soft px-1 py-1.5">
      <Text variant="overline" {...textProps}>
        {formatDay(day, 'weekdayAbbreviation')}
      </Text>
      <Text variant="heading" {...textProps}>
        {getDayOfMonth(day)}
      </Text>
      {isOtherMonth && (
        <Text variant="overline" {...textProps}>
          {formatDay(day, 'monthName').slice(0, 3)}
        </Text>
      )}
    </View>
  );
}
