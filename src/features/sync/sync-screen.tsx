import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { LinkButton } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { Icon, IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { ProgressBar } from '@/components/progress-bar';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { useFormat } from '@/i18n/use-format';
import { useUnsentRecords } from '@/session/queries';
import { useIsOnline, useSession, useSyncStatus } from '@/session/session-context';
import type { UnsentRecord } from '@/sync/outbox-items';

import { ClockWarning } from './conflict-banner';
import { RejectedCard } from './rejected-card';
import { SyncStatusPill } from './sync-pill';
import { useChangeSummary } from './use-change-summary';

export function SyncScreen() {
  const { t } = useTranslation();
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const query = useUnsentRecords();
  const sendNow = useAction(() => sync.syncNow().then(sync.sendUploads));
  const rejected = query.data?.filter((unsent) => unsent.rejection) ?? [];
  const sections = useMemo(
    () => [{ key: 'waiting', items: query.data?.filter((unsent) => !unsent.rejection) ?? [] }],
    [query.data],
  );
  const hasWaitingRecords = (query.data?.length ?? 0) > rejected.length;

  const header = (
    <>
      <ClockWarning />
      {rejected.length > 0 && (
        <Banner
          tone="danger"
          title={t('sync.rejectedTitle', { count: rejected.length })}
          message={t('sync.rejectedMessage')}
        />
      )}
      {rejected.map((unsent) => (
        <RejectedCard key={unsent.id} unsent={unsent} />
      ))}
      {!isOnline && hasWaitingRecords && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('sync.offlineTitle')}
          message={t('sync.offlineMessage')}
        />
      )}
      {hasWaitingRecords && (
        <SectionHeader
          title={t('sync.waiting')}
          trailing={<LinkButton label={t('sync.sendNow')} onPress={sendNow.run} />}
        />
      )}
    </>
  );
  const emptyState = (
    <QueryFallback query={query}>
      <EmptyState
        icon="cloud-done-outline"
        title={t('sync.allSentTitle')}
        message={t('sync.allSentMessage')}
      />
    </QueryFallback>
  );

  return (
    <Screen title={t('sync.title')} actions={<SyncStatusPill />} layout="fill">
      <CardList
        sections={sections}
        renderItem={(unsent) => <WaitingRow unsent={unsent} />}
        header={header}
        empty={rejected.length === 0 ? emptyState : undefined}
        footer={<LastSyncedText />}
      />
    </Screen>
  );
}

function WaitingRow({ unsent }: { unsent: UnsentRecord }) {
  const { t } = useTranslation();
  const { icon, title, subtitle } = useChangeSummary(unsent);
  const uploadFraction = useSyncStatus((status) => status.uploadProgress[unsent.id]);
  const trailing =
    uploadFraction === undefined ? (
      <Icon name="time-outline" color="foreground-muted" />
    ) : (
      <View className="w-14">
        <ProgressBar fraction={uploadFraction} label={t('sync.uploading')} />
      </View>
    );
  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone="neutral" />}
      trailing={trailing}
    />
  );
}

function LastSyncedText() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  if (!lastSyncedAt) return null;
  return (
    <Text variant="caption" color="foreground-muted" className="text-center">
      {t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })}
    </Text>
  );
}
