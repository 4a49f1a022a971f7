import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Absence } from '@/api/schema';
import { Text } from '@/components/text';
import { listDays } from '@/lib/dates';
import { useUserName } from '@/session/users';

import { AssignmentCountBanner } from './affected-assignments';
import { BalanceEffect } from './balance-effect';
import { DayStrip, DayStripHeader } from './day-strip';
import type { AssessedRequest } from './queries';
import { groupByUser } from './rules';
import { useAbsenceTexts } from './use-absence-texts';

const MAX_STRIP_DAY_COUNT = 35;
const MAX_NAMED_COLLEAGUE_COUNT = 5;

/** What an approver weighs: who else is away, the balance afterwards and the assignments that will move. */
export function RequestImpact({ request }: { request: AssessedRequest }) {
  const { t } = useTranslation();
  const getUserName = useUserName();
  const { formatDates } = useAbsenceTexts();
  const colleagues = [...groupByUser(request.colleagueAbsences)];
  const namedColleagues = colleagues.slice(0, MAX_NAMED_COLLEAGUE_COUNT);
  const unnamedCount = colleagues.length - namedColleagues.length;
  const formatOverlap = (other: Absence) =>
    other.status === 'requested'
      ? t('absences.approvals.requestedDates', { dates: formatDates(other) })
      : formatDates(other);
  const names = namedColleagues
    .map(([userId, userAbsences]) => `${getUserName(userId)} (${userAbsences.map(formatOverlap).join(', ')})`)
    .join(', ');
  const days = listDays(request.startDate, request.endDate);

  return (
    <>
      {days.length > 1 && days.length <= MAX_STRIP_DAY_COUNT && (
        <View aria-hidden className="gap-1.5">
          <View className="pl-16">
            <DayStripHeader days={days} />
          </View>
          {[[request.userId, [request]] satisfies [string, Absence[]], ...namedColleagues].map(
            ([userId, userAbsences]) => (
              <View key={userId} className="flex-row items-center">
                <Text
                  variant="small"
                  color="foreground-muted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  className="w-16 pr-2"
                >
                  {getUserName(userId).split(' ')[0]}
                </Text>
                <View className="flex-1">
                  <DayStrip userId={userId} absences={userAbsences} days={days} />
                </View>
              </View>
            ),
          )}
        </View>
      )}
      <Text variant="caption" color="foreground-muted">
        {colleagues.length === 0
          ? t('absences.approvals.nobodyElseAway')
          : t('absences.approvals.alsoAway', {
              names:
                unnamedCount > 0 ? t('absences.approvals.moreNames', { names, count: unnamedCount }) : names,
            })}
      </Text>
      <BalanceEffect absence={request} ownerAbsences={request.ownerAbsences} />
      <AssignmentCountBanner absence={request} count={request.assignmentCount} />
    </>
  );
}
