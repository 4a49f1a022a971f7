import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/button';
import { HeroCard } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

import { getYear } from './balance';
import { useEmployment, useVacationBalance } from './queries';

export function BalanceCard({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const { today, formatNumber } = useFormat();
  const currentYear = getYear(today);
  const [year, setYear] = useState(currentYear);
  const balance = useVacationBalance(userId, year);
  const carriedOverDays = useEmployment(userId)?.leaveCarryOver[year] ?? 0;
  if (!balance) return null;

  const { entitlementDays, approvedDays, requestedDays, remainingDays } = balance;
  const title = t('absences.balance.title', { year });
  return (
    <HeroCard className="gap-2.5">
      <View className="-mb-3 -mr-1.5 -mt-1.5 flex-row items-center gap-1.5">
        <Text role="heading" variant="overline" color="accent" className="flex-1">
          {title}
        </Text>
        <IconButton
          icon="chevron-back"
          variant="onHero"
          label={t('absences.balance.previousYear')}
          isDisabled={year < currentYear}
          onPress={() => setYear(year - 1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="onHero"
          label={t('absences.balance.nextYear')}
          isDisabled={year > currentYear}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="display" color="on-hero">
          {formatNumber(Math.abs(remainingDays))}
        </Text>
        <Text weight="bold" color="on-hero">
          {t(remainingDays < 0 ? 'absences.balance.daysOver' : 'absences.balance.daysLeft', {
            days: formatNumber(entitlementDays),
          })}
        </Text>
      </View>
      <ProgressBar isOnHero fraction={(approvedDays + requestedDays) / entitlementDays} label={title} />
      <Text variant="caption" color="on-hero-muted">
        {joinParts(
          t('absences.balance.approved', { days: formatNumber(approvedDays) }),
          t('absences.balance.requested', { days: formatNumber(requestedDays) }),
          carriedOverDays > 0 && t('absences.balance.carriedOver', { days: formatNumber(carriedOverDays) }),
        )}
      </Text>
    </HeroCard>
  );
}
