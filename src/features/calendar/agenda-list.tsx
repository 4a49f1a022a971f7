import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { ListSkeleton } from '@/components/query-state';
import { SectionHeader } from '@/components/section-header';
import { useFormat } from '@/i18n/use-format';
import type { Day } from '@/lib/dates';
import { useUserName } from '@/session/users';

import { AgendaRow } from './agenda-row';
import { useCalendarState } from './calendar-context';

/** The items of `days` as rows, grouped by day. */
export function AgendaList({ days, header }: { days: Day[]; header?: ReactNode }) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatDay } = useFormat();
  const getUserName = useUserName();
  const { selectedDay, itemsByDay, holidayNamesByDay, isTeam, isLoading, addEntry } = useCalendarState();
  const sections = days.map((day) => ({
    key: day,
    header: <SectionHeader title={formatRelativeDay(day, 'weekdayLong')} />,
    items: itemsByDay.get(day) ?? [],
  }));
  const holidayBanners = days.flatMap((day) => {
    const name = holidayNamesByDay.get(day);
    return name ? (
      <Banner key={day} tone="neutral" icon="flag-outline" title={`${formatDay(day)} · ${name}`} />
    ) : (
      []
    );
  });
  return (
    <CardList
      sections={sections}
      renderItem={(item) => (
        <AgendaRow item={item} userName={isTeam ? getUserName(item.userId) : undefined} />
      )}
      header={
        (header || holidayBanners.length > 0) && (
          <>
            {header}
            {holidayBanners}
          </>
        )
      }
      empty={
        isLoading ? (
          <ListSkeleton rowCount={3} />
        ) : (
          <EmptyState
            isCompact
            icon="calendar-clear-outline"
            title={t('calendar.emptyDayTitle')}
            action={{ label: t('calendar.addEntry'), icon: 'add', onPress: () => addEntry(selectedDay) }}
          />
        )
      }
    />
  );
}
