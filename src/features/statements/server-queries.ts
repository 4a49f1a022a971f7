import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { downloadBytes, getData } from '@/api/client';
import type { ServiceRecord } from '@/api/schema';
import type { Month } from '@/lib/dates';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';

/** For figures across all staff, which no phone caches. While its screen is shown, it reloads after every sync. */
function useServerQuery<Data>(key: unknown[], load: (session: Session) => Promise<Data>) {
  const session = useSession();
  const query = useQuery({ queryKey: key, queryFn: () => load(session) });
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      return session.sync.subscribeToPulls(() => void refetch());
    }, [session, refetch]),
  );
  return query;
}

export function useStatementDetail(userId: string, month: Month) {
  return useServerQuery(['statementDetail', userId, month], ({ api }) =>
    getData(api.GET('/statements/{userId}/{month}', { params: { path: { userId, month } } })),
  );
}

export function useStatementOverview(month: Month) {
  return useServerQuery(['statementOverview', month], ({ api }) =>
    getData(api.GET('/statements', { params: { query: { month } } })),
  );
}

export function fetchServiceRecordSummaries({ api }: Session, month: Month) {
  return getData(api.GET('/service-records/{month}', { params: { path: { month } } }));
}

export function useServiceRecordSummaries(month: Month) {
  return useServerQuery(['serviceRecordSummaries', month], (session) =>
    fetchServiceRecordSummaries(session, month),
  );
}

/** The record and its PDF. Each load is audited, so it loads once per visit and leaves memory with its screen. */
export function useServiceRecord(clientId: string, month: Month) {
  const { api, send } = useSession();
  return useQuery({
    queryKey: ['serviceRecord', clientId, month],
    gcTime: 0,
    async queryFn() {
      const [record, pdfBytes] = await Promise.all([
        getData(
          api.GET('/clients/{id}/service-records/{month}', { params: { path: { id: clientId, month } } }),
        ),
        downloadBytes(send, `/clients/${clientId}/service-records/${month}`, { mimeType: 'application/pdf' }),
      ]);
      // The operation's type also includes the formats that other Accept headers select.
      return { record: record as ServiceRecord, pdfBytes };
    },
  });
}
