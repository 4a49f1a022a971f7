import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { QueryFallback } from '@/components/query-state';
import { SearchField } from '@/components/text-field';
import { createSearchMatcher } from '@/lib/search';
import { useSession } from '@/session/session-context';
import { useUsers } from '@/session/users';

interface ColleagueListProps {
  /** Shown above the search field. */
  header?: ReactNode;
  excludedIds?: string[];
  /** Set to let the user choose several. */
  selectedIds?: string[];
  onPress(userId: string): void;
}

/** The other active users, with a search. */
export function ColleagueList({ header, excludedIds = [], selectedIds, onPress }: ColleagueListProps) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const query = useUsers();
  const [searchText, setSearchText] = useState('');
  const isMatch = createSearchMatcher(searchText);
  const colleagues = (query.data?.activeUsers ?? []).filter(
    ({ id }) => id !== userId && !excludedIds.includes(id),
  );

  return (
    <CardList
      header={
        <>
          {header}
          <SearchField
            value={searchText}
            onChange={setSearchText}
            placeholder={t('messages.searchColleagues')}
          />
        </>
      }
      sections={[{ key: 'colleagues', items: colleagues.filter((user) => isMatch(user.searchKey)) }]}
      renderItem={(user) => {
        const isSelected = selectedIds?.includes(user.id);
        return (
          <ListItem
            title={user.displayName}
            subtitle={t(`roles.${user.role}`)}
            leading={<Avatar name={user.displayName} />}
            trailing={isSelected === false && <Icon name="add" color="foreground-muted" />}
            isSelected={isSelected}
            onPress={() => onPress(user.id)}
          />
        );
      }}
      empty={
        <QueryFallback query={query}>
          <EmptyState
            isCompact
            icon="people-outline"
            title={t(colleagues.length > 0 ? 'common.noResults' : 'messages.noColleagues')}
          />
        </QueryFallback>
      }
    />
  );
}
