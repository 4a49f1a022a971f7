import { useMemo } from 'react';

import type { Client } from '@/api/schema';
import { listRecords } from '@/database/read-records';
import { createSearchKey } from '@/lib/search';
import { useCacheQuery } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { getClientName } from './client-name';

export type ListedClient = Client & { name: string; searchKey: string };

/** All readable clients by last name, and by id. */
export function useClients() {
  return useCacheQuery({
    key: ['clients'],
    topics: ['client'],
    async read(database) {
      const clients: ListedClient[] = (await listRecords(database, 'client')).map((client) => ({
        ...client,
        name: getClientName(client),
        searchKey: createSearchKey(`${client.lastName} ${client.firstName} ${client.fileNumber}`),
      }));
      clients.sort((a, b) => (a.searchKey < b.searchKey ? -1 : 1));
      return { clients, clientsById: new Map(clients.map((client) => [client.id, client])) };
    },
  });
}

/** The active clients to whom the user is permanently assigned. Empty while they load. */
export function useOwnClientIds(): string[] {
  const userId = useAccount().user.id;
  const clients = useClients().data?.clients;
  return useMemo(
    () =>
      (clients ?? [])
        .filter((client) => client.status === 'active' && client.permanentUserIds.includes(userId))
        .map((client) => client.id),
    [clients, userId],
  );
}

/** Returns a lookup that yields undefined for a client that the user does not read. */
export function useClientLookup(): (clientId: string | undefined) => ListedClient | undefined {
  const { data } = useClients();
  return (clientId) => (clientId ? data?.clientsById.get(clientId) : undefined);
}
