import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '@/api/schema';
import { CardList, type CardListSection } from '@/components/card-list';
import { SegmentedControl } from '@/components/segmented-control';
import { DayHeader } from '@/features/time/day-header';
import { isStopped, sumWorkedMinutes } from '@/features/time/rules/duration';
import { TimeEntryRow } from '@/features/time/time-entry-row';
import type { Month } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { ClientTotalRow } from './client-total-row';
import { groupEntriesByDay, listClientTotals, type ClientTotal } from './totals';

const tabs = ['clients', 'entries'] as const;
type Tab = (typeof tabs)[number];

interface StatementListProps {
  month: Month;
  entries: TimeEntry[] | undefined;
  header: ReactNode;
  empty: ReactElement;
}

/** A month's hours per client, or its entries by day. */
export function StatementList({ month, entries, header, empty }: StatementListProps) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const [tab, setTab] = useState<Tab>('clients');
  const clientTotals = useMemo(() => listClientTotals(entries ?? []), [entries]);

  const sections = useMemo((): CardListSection<ClientTotal | TimeEntry>[] => {
    if (tab === 'clients') return [{ key: 'clients', items: clientTotals }];
    return groupEntriesByDay(entries ?? [], timeZone).map(([day, items]) => ({
      key: day,
      items,
      header: (
        <DayHeader
          summary={{
            day,
            entries: items.filter(isStopped),
            workedMinutes: sumWorkedMinutes(items),
            hints: [],
          }}
        />
      ),
    }));
  }, [tab, clientTotals, entries, timeZone]);

  return (
    <CardList
      sections={sections}
      renderItem={(item) =>
        'start' in item ? (
          <TimeEntryRow entry={item} />
        ) : (
          <ClientTotalRow total={item} maxMinutes={clientTotals[0]?.totalMinutes ?? 0} month={month} />
        )
      }
      header={
        <>
          {header}
          {!!entries?.length && (
            <SegmentedControl<Tab>
              options={tabs.map((value) => ({ value, label: t(`statements.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          )}
        </>
      }
      empty={empty}
    />
  );
}
