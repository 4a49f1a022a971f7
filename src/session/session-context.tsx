import { QueryClient, QueryClientProvider, useQuery, type Query } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Organisation, User } from '@/api/schema';
import type { Topic } from '@/database/database';
import { getRecord, listRecords } from '@/database/read-records';
import type { SyncStatus } from '@/sync/types';

import type { Session } from './session';
import type { SessionManager } from './session-manager';

interface Account {
  user: User;
  organisation: Organisation;
}

export const SessionManagerContext = createContext<SessionManager | null>(null);
const SessionContext = createContext<Session | null>(null);
const AccountContext = createContext<Account | null>(null);

function requireValue<Value>(value: Value | null, providerName: string): Value {
  if (!value) throw new Error(`this hook requires a ${providerName} above it`);
  return value;
}

export function useSessionManager(): SessionManager {
  return requireValue(use(SessionManagerContext), 'SessionManagerContext');
}

export function useSession(): Session {
  return requireValue(use(SessionContext), 'SessionProvider');
}

/** The signed-in user and their organisation. `isCoordinator` includes managers. */
export function useAccount() {
  const { user, organisation } = requireValue(use(AccountContext), 'SessionProvider');
  return {
    user,
    organisation,
    timeZone: organisation.timeZone,
    isCoordinator: user.role !== 'caseworker',
    isManager: user.role === 'manager',
  };
}

export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useSession().status, select);
}

export function useIsOnline(): boolean {
  return useSyncStatus((status) => status.isOnline);
}

export function createQueryClient(gcTime?: number): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, ...(gcTime !== undefined && { gcTime }) },
      mutations: { networkMode: 'always', ...(gcTime !== undefined && { gcTime }) },
    },
  });
}

async function refreshQueries(queryClient: QueryClient, changedTopics: Set<Topic>): Promise<void> {
  const isAffected = (query: Query) =>
    ((query.meta?.topics ?? []) as Topic[]).some((topic) => changedTopics.has(topic));
  // A form that opens later would otherwise take its first values from the outdated result.
  queryClient.removeQueries({ predicate: (query) => isAffected(query) && query.getObserversCount() === 0 });
  // A first load that is still running would otherwise finish with the data from before the change.
  await queryClient.cancelQueries({ predicate: isAffected });
  await queryClient.invalidateQueries({ predicate: isAffected });
}

interface SessionProviderProps {
  session: Session;
  queryClient?: QueryClient;
  children: ReactNode;
}

/** Each session has its own query cache, so nothing of one user stays in memory for the next. */
export function SessionProvider({ session, queryClient: givenClient, children }: SessionProviderProps) {
  const [queryClient] = useState(() => givenClient ?? createQueryClient());
  useEffect(
    () => session.database.subscribe((changedTopics) => void refreshQueries(queryClient, changedTopics)),
    [session, queryClient],
  );
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <AccountProvider session={session}>{children}</AccountProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

function AccountProvider({ session, children }: SessionProviderProps) {
  const { data: account } = useQuery({
    queryKey: ['account'],
    meta: { topics: ['user', 'organisation'] },
    async queryFn() {
      const user = await getRecord(session.database, 'user', session.userId);
      const [organisation] = await listRecords(session.database, 'organisation');
      if (!user || !organisation) throw new Error(`the cache lacks the account of user ${session.userId}`);
      return { user, organisation };
    },
  });
  return account ? <AccountContext value={account}>{children}</AccountContext> : null;
}
