import { useDeferredValue, useMemo, useState } from 'react';

import { createSearchKey, createSearchMatcher } from '@/lib/search';
import { useCacheQuery } from '@/session/queries';
import { useSession } from '@/session/session-context';

import { getPlainText } from '../rules/body-html';
import { matchesFilter, readHistory, type HistoryFilter, type HistoryRow } from './history-rows';

const FIRST_PAGE_SIZE = 40;

/** A row keeps its identity until its records change, so each text is parsed once per search. */
const searchKeysByRow = new WeakMap<HistoryRow, string>();

function listSearchedTexts(row: HistoryRow): (string | undefined)[] {
  if (row.kind === 'time') return [row.timeEntry.note];
  const { bodyHtml = '', participants, concernSummary, correctionReason } = row.entry;
  const notes = row.timeEntries.map((timeEntry) => timeEntry.note);
  return [getPlainText(bodyHtml), participants, concernSummary, correctionReason, ...notes];
}

function getSearchKey(row: HistoryRow): string {
  const searchKey = searchKeysByRow.get(row) ?? createSearchKey(listSearchedTexts(row).join(' '));
  searchKeysByRow.set(row, searchKey);
  return searchKey;
}

/** The plain list grows as it is scrolled. A filter or a search reads the whole history. */
export function useHistory(clientId: string, filter: HistoryFilter, searchText: string) {
  const session = useSession();
  const [pageLimit, setPageLimit] = useState(FIRST_PAGE_SIZE);
  const searchQuery = useDeferredValue(searchText.trim());
  const isNarrowed = filter !== 'all' || searchQuery !== '';
  const limit = isNarrowed ? undefined : pageLimit;
  const query = useCacheQuery({
    key: ['history', clientId, limit],
    topics: ['documentation', 'time_entry', 'signature'],
    read: () => readHistory(session, clientId, limit),
    keepsPreviousData: true,
  });

  const allRows = query.data?.rows;
  const rows = useMemo(() => {
    const isMatch = createSearchMatcher(searchQuery);
    return (allRows ?? []).filter(
      (row) => matchesFilter(row, filter) && (!searchQuery || isMatch(getSearchKey(row))),
    );
  }, [allRows, filter, searchQuery]);

  // Each step reads from the newest record again. Doubling keeps the total work linear.
  function loadMore() {
    if (query.data?.hasMore && !query.isPlaceholderData) setPageLimit(pageLimit * 2);
  }

  return { query, rows, isNarrowed, loadMore };
}
