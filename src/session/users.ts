import type { User } from '@/api/schema';
import { listRecords } from '@/database/read-records';
import { createSearchKey } from '@/lib/search';

import { useCacheQuery } from './queries';

/** The organisation's active users by name, and all of its users by id. */
export function useUsers() {
  return useCacheQuery({
    key: ['users'],
    topics: ['user'],
    async read(database) {
      const users: (User & { searchKey: string })[] = (await listRecords(database, 'user')).map((user) => ({
        ...user,
        searchKey: createSearchKey(user.displayName),
      }));
      users.sort((a, b) => (a.searchKey < b.searchKey ? -1 : 1));
      return {
        activeUsers: users.filter((user) => user.active),
        usersById: new Map(users.map((user) => [user.id, user])),
      };
    },
  });
}

/** Returns a lookup that yields an empty string until the users have loaded. */
export function useUserName(): (userId: string | undefined) => string {
  const { data } = useUsers();
  return (userId) => (userId && data?.usersById.get(userId)?.displayName) || '';
}
