import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/icon';
import { PendingMark, Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { sumWorkedMinutes } from '@/features/time/rules/duration';
import { formatDuration, joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { BookedTimeRow } from '../booked-time-row';
import { documentationIcons } from '../documentation-types';
import { getExcerpt } from '../rules/body-html';
import { formatShortHash } from '../rules/content-hash';
import { hasOpenConcern } from '../rules/draft';
import { StatusPill } from '../status-pill';
import type { EntryRow, HistoryRow } from './history-rows';

export function HistoryListItem({ row }: { row: HistoryRow }) {
  return row.kind === 'entry' ? (
    <EntryListItem row={row} />
  ) : (
    <BookedTimeRow timeEntry={row.timeEntry} showsDay />
  );
}

function useSubtitle({ entry, timeEntries, isSigned }: EntryRow): string {
  const { t } = useTranslation();
  const { formatDateTime, formatDateTimeRange } = useFormat();
  const userId = useAccount().user.id;
  const getUserName = useUserName();
  const bookedTime = timeEntries.some((timeEntry) => !timeEntry.end)
    ? t('documentation.history.timerRunning')
    : t('documentation.history.hours', { duration: formatDuration(sumWorkedMinutes(timeEntries)) });
  return joinParts(
    timeEntries.length > 0
      ? joinParts(formatDateTime(entry.occurredAt), bookedTime)
      : formatDateTimeRange(entry.occurredAt, entry.endedAt),
    isSigned && t('documentation.history.signed'),
    entry.authorId !== userId && getUserName(entry.authorId),
  );
}

/** Not a ListItem, because the excerpt runs below the status pill too. */
function EntryListItem({ row }: { row: EntryRow }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { entry, isSuperseded } = row;
  const subtitle = useSubtitle(row);
  const excerpt = useMemo(() => getExcerpt(entry.bodyHtml ?? ''), [entry.bodyHtml]);
  const tone = isSuperseded ? 'neutral' : entry.status === 'final' ? 'primary' : 'warning';
  return (
    <Pressable
      role="button"
      onPress={() => navigate('Documentation', { id: entry.id })}
      className="flex-row gap-3 px-4 py-3 active:bg-surface-muted"
    >
      <IconTile icon={documentationIcons[entry.type]} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="bold" className="shrink grow">
            {joinParts(
              t(`documentation.types.${entry.type}`),
              entry.version > 1 && t('documentation.version', { version: entry.version }),
            )}
          </Text>
          {entry.isPending && <PendingMark />}
          <StatusPill entry={entry} isSuperseded={isSuperseded} />
        </View>
        <Text variant="caption" color="foreground-muted">
          {subtitle}
        </Text>
        {(entry.confidential || entry.childProtectionConcern) && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {entry.confidential && (
              <Pill label={t('documentation.confidential')} tone="violet" icon="eye-off" />
            )}
            {entry.childProtectionConcern && (
              <Pill
                label={t('documentation.concern.title')}
                tone={hasOpenConcern(entry) ? 'danger' : 'neutral'}
                icon="warning"
              />
            )}
          </View>
        )}
        {!!excerpt && !isSuperseded && !entry.confidential && (
          <Text variant="caption" numberOfLines={3} className="mt-1">
            {excerpt}
          </Text>
        )}
        {!!entry.contentHash && (
          <Text variant="small" color="foreground-muted" isTabular className="mt-1">
            {t('documentation.history.hash', { hash: formatShortHash(entry.contentHash) })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
