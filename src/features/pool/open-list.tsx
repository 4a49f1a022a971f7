import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assignment } from '@/api/schema';
import { NeedsConnectionBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { useNow } from '@/device/device-context';
import { getEpochMs } from '@/lib/dates';
import { useRecord } from '@/session/queries';
import { useAccount, useIsOnline } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { PoolCard } from './pool-card';
import { usePool } from './queries';
import { FitPill, TakeOverButtons } from './take-over';

/** Keeps every item that was in `openItems` since the list appeared, so that no row vanishes under a finger. */
function useRetainedItems(openItems: Assignment[] | undefined): Assignment[] {
  const [retained, setRetained] = useState({ openItems, items: openItems ?? [] });
  if (openItems && openItems !== retained.openItems) {
    const itemsById = new Map([...retained.items, ...openItems].map((item) => [item.id, item]));
    const items = [...itemsById.values()].sort((a, b) => getEpochMs(a.start) - getEpochMs(b.start));
    setRetained({ openItems, items });
  }
  return retained.items;
}

export function OpenList() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const nowMs = useNow().getTime();
  const { query, openItems, ownReleases } = usePool();
  const items = useRetainedItems(openItems).filter(
    ({ id, end }) => getEpochMs(end) > nowMs && !ownReleases?.some((release) => release.id === id),
  );
  return (
    <CardList
      layout="separate"
      sections={[{ key: 'open', items }]}
      // The key keeps a running Accept from moving to another item when the row is recycled.
      renderItem={(item) => <OpenCard key={item.id} lastSeen={item} />}
      header={!isOnline && items.length > 0 && <NeedsConnectionBanner message={t('pool.acceptOffline')} />}
      empty={
        <QueryFallback query={query}>
          <EmptyState icon="swap-horizontal" title={t('pool.emptyTitle')} message={t('pool.emptyMessage')} />
        </QueryFallback>
      }
    />
  );
}

function OpenCard({ lastSeen }: { lastSeen: Assignment }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, isCoordinator } = useAccount();
  const isOnline = useIsOnline();
  const getUserName = useUserName();
  const { data: current = lastSeen } = useRecord('assignment', lastSeen.id);

  if (!current) {
    return (
      <PoolCard
        isStatic
        assignment={lastSeen}
        status={<Pill label={t('errors.assignment_already_accepted')} />}
      />
    );
  }
  if (current.status === 'cancelled') {
    return <PoolCard assignment={current} status={<Pill label={t('calendar.statuses.cancelled')} />} />;
  }
  if (current.ownerId === user.id) {
    return (
      <PoolCard
        assignment={current}
        status={<Pill tone="primary" icon="checkmark" label={t('pool.yours')} />}
      />
    );
  }
  if (current.status !== 'pooled') {
    const status = <Pill label={t('errors.assignment_already_accepted')} />;
    return <PoolCard assignment={current} note={getUserName(current.ownerId)} status={status} />;
  }

  const { id, coverRecipientId } = current;
  const askedNote = coverRecipientId && t('pool.askedColleague', { name: getUserName(coverRecipientId) });
  return (
    <PoolCard
      assignment={current}
      note={coverRecipientId === user.id ? t('pool.askedForYou') : askedNote}
      status={<FitPill assignment={current} />}
      buttons={
        <>
          {isCoordinator && (
            <Button
              label={t('pool.assign')}
              size="small"
              variant="outline"
              isDisabled={!isOnline}
              onPress={() => navigate('AssignAssignment', { id })}
            />
          )}
          <TakeOverButtons assignment={current} size="small" />
        </>
      }
    />
  );
}
