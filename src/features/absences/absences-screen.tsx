import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { ConflictBanner } from '@/features/sync/conflict-banner';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/session-context';

import { AbsenceRow } from './absence-row';
import { BalanceCard } from './balance-card';
import { BookingsOffer } from './bookings-offer';
import { useUserAbsences } from './queries';
import { SickReportSheet } from './sick-report-sheet';

export function AbsencesScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user } = useAccount();
  const { today } = useFormat();
  const query = useUserAbsences(user.id);
  const [isReportingSick, setIsReportingSick] = useState(false);

  const { upcoming, past } = useMemo(
    () => ({
      upcoming: (query.data ?? []).filter(({ endDate }) => endDate >= today),
      past: (query.data ?? []).filter(({ endDate }) => endDate < today).reverse(),
    }),
    [query.data, today],
  );

  return (
    <Screen
      title={t('navigation.absences')}
      layout="fill"
      footer={
        <>
          <Button
            label={t('absences.reportSick')}
            icon="medkit-outline"
            variant="secondary"
            className="flex-auto"
            onPress={() => setIsReportingSick(true)}
          />
          <Button
            label={t('absences.request')}
            icon="add"
            className="flex-auto"
            onPress={() => navigate('AbsenceEditor')}
          />
        </>
      }
    >
      <CardList
        header={
          <>
            <ConflictBanner />
            <BalanceCard userId={user.id} />
            {upcoming.map((absence) => (
              <BookingsOffer key={absence.id} absence={absence} />
            ))}
          </>
        }
        sections={[
          { key: 'upcoming', header: <SectionHeader title={t('absences.upcoming')} />, items: upcoming },
          { key: 'past', header: <SectionHeader title={t('absences.past')} />, items: past },
        ]}
        renderItem={(absence) => <AbsenceRow absence={absence} />}
        empty={
          <QueryFallback query={query}>
            <EmptyState
              isCompact
              icon="sunny-outline"
              title={t('absences.emptyTitle')}
              message={t('absences.emptyMessage')}
            />
          </QueryFallback>
        }
      />
      {isReportingSick && <SickReportSheet userId={user.id} onClose={() => setIsReportingSick(false)} />}
    </Screen>
  );
}
