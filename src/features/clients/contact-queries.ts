import { listRecords } from '@/database/read-records';
import { createSearchKey } from '@/lib/search';
import { useCacheQuery } from '@/session/queries';

/** A client's contacts by name. */
export function useContacts(clientId: string | undefined) {
  return useCacheQuery({
    key: ['contacts', clientId],
    topics: ['contact'],
    async read(database) {
      const contacts = clientId ? await listRecords(database, 'contact', { clientId }) : [];
      return contacts.sort((a, b) => (createSearchKey(a.name) < createSearchKey(b.name) ? -1 : 1));
    },
  });
}
