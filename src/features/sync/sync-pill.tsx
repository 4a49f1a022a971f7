import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Pill } from '@/components/pill';
import { useUnsentCounts } from '@/session/queries';
import { useIsOnline, useSyncStatus } from '@/session/session-context';

export function SyncStatusPill() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFirstSync = useSyncStatus((status) => status.firstSyncProgress !== null);
  const { unsentCount, rejectedCount } = useUnsentCounts();
  const pendingLabel = t('sync.pending', { count: unsentCount });
  if (rejectedCount > 0) return <Pill tone="danger" icon="alert-circle" label={pendingLabel} />;
  if (unsentCount > 0) return <Pill tone="warning" icon="cloud-upload" label={pendingLabel} />;
  if (!isOnline) return <Pill icon="cloud-offline" label={t('sync.offline')} />;
  if (isFirstSync) return <Pill icon="sync" label={t('common.loading')} />;
  return <Pill tone="primary" icon="checkmark-circle" label={t('sync.synced')} />;
}

/** Opens the Sync screen. */
export function SyncPill() {
  const { navigate } = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigate('Sync')}
      className="-my-2.5 min-h-11 justify-center active:opacity-70"
    >
      <SyncStatusPill />
    </Pressable>
  );
}
