import { View } from 'react-native';

import { useClientLookup } from '@/features/clients/queries';
import { useOpenConcerns } from '@/features/documentation/queries';
import { useOpenRecord } from '@/features/notifications/open-record';
import { useFormat } from '@/i18n/use-format';

import { AttentionRow } from './attention-row';

/** The child protection concerns that wait for a coordinator. It renders nothing without one. */
export function ConcernsCard() {
  const { formatDateTime } = useFormat();
  const getClient = useClientLookup();
  const openRecord = useOpenRecord();
  const concerns = useOpenConcerns().data;
  if (!concerns?.length) return null;
  const items = concerns.map(({ id, clientId, occurredAt }) => ({
    id,
    title: getClient(clientId)?.name ?? '',
    detail: formatDateTime(occurredAt),
    open: () => openRecord({ entity: 'documentation', recordId: id }),
  }));
  return (
    <View role="alert" className="overflow-hidden rounded-card border-2 border-danger bg-surface">
      <AttentionRow kind="concerns" items={items} />
    </View>
  );
}
