import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { CardList } from '@/components/card-list';
import { Chip, ChipRow } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { ListItem } from '@/components/list-item';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/text-field';
import { QuotaIndicator } from '@/features/quotas/quota-indicator';
import { SyncPill } from '@/features/sync/sync-pill';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { createSearchMatcher } from '@/lib/search';
import { useAccount } from '@/session/session-context';

import { getAge } from './client-name';
import { useClients, type ListedClient } from './queries';

type Filter = 'active' | 'mine' | 'covering' | 'closed';

function groupClients(clients: ListedClient[], userId: string): Record<Filter, ListedClient[]> {
  const active = clients.filter((client) => client.status === 'active');
  const assigned = active.filter((client) => client.assignedUserIds.includes(userId));
  return {
    active,
    mine: assigned.filter((client) => client.permanentUserIds.includes(userId)),
    covering: assigned.filter((client) => !client.permanentUserIds.includes(userId)),
    closed: clients.filter((client) => client.status === 'closed'),
  };
}

export function ClientsScreen() {
  const { t } = useTranslation();
  const { user, isCoordinator } = useAccount();
  const query = useClients();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('active');

  const clients = query.data?.clients;
  const groups = useMemo(() => groupClients(clients ?? [], user.id), [clients, user.id]);
  const sections = useMemo(() => {
    const isMatch = createSearchMatcher(searchText);
    // A search covers closed files too.
    const items = searchText.trim()
      ? (clients ?? []).filter((client) => isMatch(client.searchKey))
      : groups[filter];
    return [{ key: 'clients', items }];
  }, [clients, groups, filter, searchText]);

  const filters = (['active', 'mine', 'covering', 'closed'] as const).filter(
    (name) =>
      name === filter || name === 'active' || (groups[name].length > 0 && (name !== 'mine' || isCoordinator)),
  );
  const toolbar = (
    <>
      <SearchField value={searchText} onChange={setSearchText} placeholder={t('clients.searchPlaceholder')} />
      {!searchText.trim() && (
        <ChipRow>
          {filters.map((name) => (
            <Chip
              key={name}
              label={t(`clients.${name}`, { count: groups[name].length })}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  return (
    <Screen
      title={t('navigation.clients')}
      actions={<SyncPill />}
      toolbar={clients?.length ? toolbar : undefined}
      layout="fill"
    >
      <CardList
        sections={sections}
        renderItem={(client) => <ClientRow client={client} />}
        empty={
          <QueryFallback query={query}>
            {clients?.length ? (
              <EmptyState
                icon="search-outline"
                title={t('common.noResults')}
                message={t('clients.noResultsMessage')}
              />
            ) : (
              <EmptyState
                icon="people-outline"
                title={t('clients.emptyTitle')}
                message={t('clients.emptyMessage')}
              />
            )}
          </QueryFallback>
        }
      />
    </Screen>
  );
}

function ClientRow({ client }: { client: ListedClient }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const age = getAge(client.birthDate, useFormat().today);
  return (
    <ListItem
      title={client.name}
      subtitle={joinParts(
        client.fileNumber,
        t('clients.age', { count: age }),
        client.status === 'closed' && t('clients.closed'),
      )}
      leading={<Avatar name={client.name} />}
      trailing={<QuotaIndicator clientId={client.id} />}
      onPress={() => navigate('ClientFile', { id: client.id })}
    />
  );
}
