import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Banner } from '@/components/banner';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { formatDuration } from '@/i18n/format';
import { MINUTE_MS } from '@/lib/dates';
import { useUnsentCounts } from '@/session/queries';
import { useSyncStatus } from '@/session/session-context';

const MAX_CLOCK_OFFSET_MINUTES = 5;

/** Renders nothing while no change is rejected. */
export function ConflictBanner() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { rejectedCount } = useUnsentCounts();
  if (rejectedCount === 0) return null;
  return (
    <Banner
      tone="danger"
      title={t('sync.rejectedTitle', { count: rejectedCount })}
      message={t('sync.rejectedMessage')}
      action={{ label: t('sync.review'), onPress: () => navigate('Sync') }}
    />
  );
}

/** The slim form of ConflictBanner, above the tabs. */
export function ConflictBar() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { rejectedCount } = useUnsentCounts();
  if (rejectedCount === 0) return null;
  return (
    <Pressable
      role="button"
      onPress={() => navigate('Sync')}
      className="min-h-11 flex-row items-center gap-2 bg-danger-soft px-4 py-1 active:opacity-70"
    >
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="caption" weight="bold" color="danger" className="flex-1">
        {t('sync.rejectedTitle', { count: rejectedCount })}
      </Text>
      <Icon name="chevron-forward" size={16} color="danger" />
    </Pressable>
  );
}

/** Renders nothing while the phone's clock agrees with the server's. */
export function ClockWarning() {
  const { t } = useTranslation();
  const offsetMinutes = useSyncStatus((status) => Math.round(Math.abs(status.clockOffsetMs) / MINUTE_MS));
  if (offsetMinutes <= MAX_CLOCK_OFFSET_MINUTES) return null;
  return (
    <Banner
      icon="time-outline"
      title={t('sync.clockTitle')}
      message={t('sync.clockMessage', { duration: formatDuration(offsetMinutes) })}
    />
  );
}
