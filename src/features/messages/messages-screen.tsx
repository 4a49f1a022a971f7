import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/text-field';
import { createSearchKey, createSearchMatcher } from '@/lib/search';
import { useUserName } from '@/session/users';

import { useThreadSummaries } from './queries';
import type { ThreadSummary } from './read-messages';
import { useThreadName } from './thread-name';
import { ThreadRow } from './thread-row';

export function MessagesScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useThreadSummaries();
  const getThreadName = useThreadName();
  const getUserName = useUserName();
  const [searchText, setSearchText] = useState('');

  const isMatch = createSearchMatcher(searchText);
  function matchesSearch({ thread, lastMessage }: ThreadSummary): boolean {
    const texts = [thread.title, ...thread.memberIds.map(getUserName), lastMessage?.text];
    return isMatch(createSearchKey(texts.join(' ')));
  }
  const summaries = query.data ?? [];
  const listedSummaries = searchText.trim() ? summaries.filter(matchesSearch) : summaries;
  const items = listedSummaries.map((summary) => ({ id: summary.thread.id, summary }));

  const startThread = { label: t('messages.newMessage'), onPress: () => navigate('NewThread') };
  return (
    <Screen
      title={t('navigation.messages')}
      actions={<IconButton icon="create-outline" variant="primary" {...startThread} />}
      toolbar={
        summaries.length > 0 && (
          <SearchField
            value={searchText}
            onChange={setSearchText}
            placeholder={t('messages.searchThreads')}
          />
        )
      }
      layout="fill"
    >
      <CardList
        sections={[{ key: 'threads', items }]}
        renderItem={({ summary }) => <ThreadRow name={getThreadName(summary.thread)} summary={summary} />}
        empty={
          <QueryFallback query={query}>
            {summaries.length > 0 ? (
              <EmptyState
                icon="search-outline"
                title={t('common.noResults')}
                message={t('messages.noResultsMessage')}
              />
            ) : (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('messages.emptyTitle')}
                message={t('messages.emptyMessage')}
                action={startThread}
              />
            )}
          </QueryFallback>
        }
      />
    </Screen>
  );
}
