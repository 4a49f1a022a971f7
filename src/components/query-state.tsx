import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NetworkError } from '@/api/errors';
import { getErrorText } from '@/i18n/error-text';
import { useSyncStatus } from '@/session/session-context';

import { Card, ListGroup } from './card';
import { EmptyState } from './empty-state';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

const titleWidths = ['68%', '52%', '76%', '60%', '48%', '64%'] as const;

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" accessible aria-label={t('common.loading')}>
      <ListGroup>
        {titleWidths.slice(0, rowCount).map((width) => (
          <View key={width} className="flex-row items-center gap-3 px-4 py-3">
            <View className="h-[42px] w-[42px] rounded-full bg-surface-muted" />
            <View className="flex-1 gap-2">
              <View className="h-3 rounded-full bg-surface-muted" style={{ width }} />
              <View className="h-2.5 w-1/3 rounded-full bg-surface-muted" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

function FirstSyncCard({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text weight="bold" className="shrink">
          {t('common.preparingOfflineUse')}
        </Text>
        <Text variant="caption" color="foreground-muted" isTabular>
          {Math.round(fraction * 100)} %
        </Text>
      </View>
      <ProgressBar fraction={fraction} label={t('common.preparingOfflineUse')} />
    </Card>
  );
}

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'data' | 'error' | 'refetch'>;
  /** Shown once the query has loaded. The default says that the record is not available. */
  children?: React.ReactNode;
}

/** What a screen shows instead of content: an error with retry, a skeleton, the first sync, or its empty state. */
export function QueryFallback({ query, children }: QueryFallbackProps) {
  const { t } = useTranslation();
  const firstSyncProgress = useSyncStatus((status) => status.firstSyncProgress);
  if (query.error) {
    return (
      <EmptyState
        icon={query.error instanceof NetworkError ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={t('common.loadFailed')}
        message={getErrorText(t, query.error)}
        action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
      />
    );
  }
  if (query.data === undefined || firstSyncProgress !== null) {
    return (
      <View className="gap-3">
        {firstSyncProgress !== null && <FirstSyncCard fraction={firstSyncProgress} />}
        <ListSkeleton />
      </View>
    );
  }
  return (
    children ?? (
      <EmptyState
        icon="eye-off-outline"
        title={t('common.unavailableTitle')}
        message={t('common.unavailableMessage')}
      />
    )
  );
}
