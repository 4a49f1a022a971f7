import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-state';
import { SectionHeader } from '@/components/section-header';
import { getErrorText } from '@/i18n/error-text';
import type { Format } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { addDays, getDay, getMonthOfDay, getWeekStart } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { useHistoryDownload } from '../remote-queries';
import { HistoryListItem } from './history-list-item';
import type { HistoryFilter, HistoryRow } from './history-rows';
import { HistorySearch } from './history-search';
import { useHistory } from './use-history';

/** This week, last week, then one group per month. */
function groupByPeriod(rows: HistoryRow[], timeZone: string, format: Format, t: TFunction) {
  const weekStart = getWeekStart(format.today);
  const [lastWeekStart, nextWeekStart] = [addDays(weekStart, -7), addDays(weekStart, 7)];
  const groups: { key: string; title: string; items: HistoryRow[] }[] = [];
  for (const row of rows) {
    const day = getDay(row.start, timeZone);
    const week =
      day >= nextWeekStart ? 'later' : day >= weekStart ? 'thisWeek' : day >= lastWeekStart && 'lastWeek';
    const key = week || getMonthOfDay(day);
    if (groups.at(-1)?.key !== key) {
      groups.push({
        key,
        title: week ? t(`documentation.history.${week}`) : format.formatMonth(key),
        items: [],
      });
    }
    groups.at(-1)!.items.push(row);
  }
  return groups;
}

/** The History tab of a client file, for a `Screen` with `layout="fill"`. `header` scrolls with it. */
export function HistoryList({ clientId, header }: { clientId: string; header?: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useAccount();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [searchText, setSearchText] = useState('');
  const { query, rows, isNarrowed, loadMore } = useHistory(clientId, filter, searchText);
  const download = useHistoryDownload(clientId);

  const groups = useMemo(() => groupByPeriod(rows, timeZone, format, t), [rows, timeZone, format, t]);
  // The first title shares its line with the search button, in the list's header.
  const sections = useMemo(
    () =>
      groups.map(({ key, title, items }, index) => ({
        key,
        items,
        header: index > 0 ? <SectionHeader variant="overline" title={title} /> : undefined,
      })),
    [groups],
  );

  function closeSearch() {
    setIsSearchOpen(false);
    setSearchText('');
    setFilter('all');
  }

  const searchButton = !isSearchOpen && (
    <IconButton
      icon="search-outline"
      variant="ghost"
      label={t('documentation.history.openSearch')}
      onPress={() => setIsSearchOpen(true)}
      className="-my-3 -mr-2"
    />
  );
  const listHeader = (
    <>
      {/* Without the header, the results are not behind the keyboard. */}
      {!isSearchOpen && header}
      {!!download.error && rows.length > 0 && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={getErrorText(t, download.error)}
          message={t('documentation.history.mayBeOutdated')}
          action={{ label: t('common.tryAgain'), onPress: () => void download.refetch() }}
        />
      )}
      {isSearchOpen && (
        <HistorySearch
          searchText={searchText}
          filter={filter}
          onChangeText={setSearchText}
          onChangeFilter={setFilter}
          onClose={closeSearch}
        />
      )}
      {groups[0] && <SectionHeader variant="overline" title={groups[0].title} trailing={searchButton} />}
    </>
  );

  const isAwaitingDownload = download.isEnabled && !download.isSuccess && !isNarrowed;
  return (
    <CardList
      header={listHeader}
      sections={sections}
      renderItem={(row) => <HistoryListItem row={row} />}
      onEndReached={loadMore}
      empty={
        <QueryFallback query={isAwaitingDownload ? download : query}>
          <EmptyState
            isCompact
            icon={isNarrowed ? 'search-outline' : 'document-text-outline'}
            title={t(isNarrowed ? 'common.noResults' : 'documentation.history.emptyTitle')}
            message={t(
              isNarrowed ? 'documentation.history.noResultsMessage' : 'documentation.history.emptyMessage',
            )}
          />
        </QueryFallback>
      }
    />
  );
}
