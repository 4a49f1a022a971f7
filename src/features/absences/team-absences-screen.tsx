import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Absence } from '@/api/schema';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { getFirstDayOfMonth, getLastDayOfMonth, getMonthOfDay, listDays, type Day } from '@/lib/dates';
import { useUsers } from '@/session/users';
import { useColors } from '@/theme/theme-provider';

import { AbsenceRow } from './absence-row';
import { DayStrip, DayStripHeader, stripColors } from './day-strip';
import { MonthSwitcher } from './month-switcher';
import { useAbsencesBetween } from './queries';
import { groupByUser } from './rules';
import { useAbsenceTexts } from './use-absence-texts';

interface Timeline {
  /** The user's id. */
  id: string;
  displayName: string;
  absences: Absence[];
}

export function TeamAbsencesScreen() {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonthOfDay(useFormat().today));
  const [firstDay, lastDay] = [getFirstDayOfMonth(month), getLastDayOfMonth(month)];
  const query = useAbsencesBetween(firstDay, lastDay);
  const activeUsers = useUsers().data?.activeUsers;
  const days = listDays(firstDay, lastDay);

  const timelines = useMemo(() => {
    const absencesByUserId = groupByUser(query.data ?? []);
    return (activeUsers ?? []).flatMap(({ id, displayName }): Timeline[] => {
      const absences = absencesByUserId.get(id);
      return absences ? [{ id, displayName, absences }] : [];
    });
  }, [query.data, activeUsers]);

  return (
    <Screen
      title={t('absences.team.title')}
      layout="fill"
      toolbar={<MonthSwitcher month={month} onChange={setMonth} />}
    >
      <CardList<Timeline | Absence>
        sections={[
          { key: 'timelines', header: <Legend days={days} />, items: timelines },
          {
            key: 'absences',
            header: <SectionHeader title={t('absences.team.list')} />,
            items: query.data ?? [],
          },
        ]}
        renderItem={(item) =>
          'absences' in item ? (
            <TimelineRow timeline={item} days={days} />
          ) : (
            <AbsenceRow absence={item} showsUser />
          )
        }
        empty={
          <QueryFallback query={query}>
            <EmptyState
              icon="people-outline"
              title={t('absences.team.emptyTitle')}
              message={t('absences.team.emptyMessage')}
            />
          </QueryFallback>
        }
      />
    </Screen>
  );
}

function Legend({ days }: { days: Day[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden className="-mb-1 gap-3">
      <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
        {(['vacation', 'sick', 'other', 'requested'] as const).map((name) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: colors[stripColors[name]] }} />
            <Text variant="small" color="foreground-muted">
              {t(name === 'requested' ? 'absences.statuses.requested' : `absences.kinds.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      <View className="px-[17px]">
        <DayStripHeader days={days} />
      </View>
    </View>
  );
}

function TimelineRow({ timeline: { id, displayName, absences }, days }: { timeline: Timeline; days: Day[] }) {
  const { navigate } = useNavigation();
  const { formatDates } = useAbsenceTexts();
  return (
    <Pressable
      role="button"
      onPress={() => navigate('StaffMember', { id })}
      className="gap-1.5 px-4 py-3 active:bg-surface-muted"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="bold">{displayName}</Text>
        <Text variant="small" color="foreground-muted">
          {absences.map(formatDates).join(' · ')}
        </Text>
      </View>
      <DayStrip userId={id} absences={absences} days={days} />
    </Pressable>
  );
}
