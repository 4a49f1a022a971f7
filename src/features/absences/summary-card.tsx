import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Text } from '@/components/text';
import type { Cached } from '@/database/read-records';
import { joinParts } from '@/i18n/format';

import { AbsenceStatusPill } from './absence-row';
import { AssignmentsBanner } from './affected-assignments';
import { countWorkingDays, listChargedHalfDays } from './balance';
import { BalanceEffect } from './balance-effect';
import { kindStyles } from './styles';
import { useAssessedRequests, useUserAbsences, useWorkCalendar } from './queries';
import { RequestImpact } from './request-impact';
import { useAbsenceTexts } from './use-absence-texts';

export function SummaryCard({ absence, canDecide }: { absence: Cached<'absence'>; canDecide: boolean }) {
  const { t } = useTranslation();
  const { formatDates, getDayValues } = useAbsenceTexts();
  const calendar = useWorkCalendar(absence.userId);
  const userAbsences = useUserAbsences(absence.userId).data ?? [];
  const request = useAssessedRequests(canDecide ? [absence] : undefined).data?.[0];
  const workingDayCount = calendar ? countWorkingDays(absence, calendar) : 0;
  const isApprovedVacation = absence.kind === 'vacation' && absence.status === 'approved';
  const returnedDayCount =
    calendar && isApprovedVacation
      ? workingDayCount - listChargedHalfDays(absence, userAbsences, calendar).length / 2
      : 0;
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <IconTile {...kindStyles[absence.kind]} size={48} />
        <AbsenceStatusPill absence={absence} />
      </View>
      <View>
        <Text role="heading" variant="subtitle">
          {formatDates(absence)}
        </Text>
        <Text color="foreground-muted">
          {joinParts(
            t(`absences.kinds.${absence.kind}`),
            calendar && t('absences.workingDayCount', getDayValues(workingDayCount)),
          )}
        </Text>
      </View>
      {returnedDayCount > 0 && (
        <Banner
          tone="info"
          icon="medkit-outline"
          title={t('absences.detail.sickDaysReturned', getDayValues(returnedDayCount))}
        />
      )}
      {canDecide && request && <RequestImpact request={request} />}
      {!canDecide && absence.status === 'requested' && (
        <>
          <BalanceEffect absence={absence} ownerAbsences={userAbsences} />
          <AssignmentsBanner absence={absence} />
        </>
      )}
    </Card>
  );
}
