import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Icon, IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { PendingMark } from '@/components/pill';
import { Text } from '@/components/text';
import type { Cached } from '@/database/read-records';
import { useClientLookup } from '@/features/clients/queries';
import { formatDuration, joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/session-context';

import { isUndocumented } from './rules/documentation-link';
import { getWorkedMinutes } from './rules/duration';
import { useEntryTitle } from './use-entry-title';

interface TimeEntryRowProps {
  entry: Cached<'time_entry'>;
  /** For a list that is not grouped by day. */
  showsDay?: boolean;
}

/** The owner's tap opens the editor. */
export function TimeEntryRow({ entry, showsDay }: TimeEntryRowProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const isOwn = useAccount().user.id === entry.userId;
  const client = useClientLookup()(entry.clientId);
  const title = useEntryTitle()(entry);
  return (
    <ListItem
      title={title}
      subtitle={joinParts(
        showsDay
          ? format.formatDateTimeRange(entry.start, entry.end)
          : format.formatTimeRange(entry.start, entry.end),
        entry.clientId ? t(`time.activities.${entry.activity}`) : entry.note,
        entry.breakMin > 0 && t('time.breakMinutes', { minutes: entry.breakMin }),
      )}
      leading={
        client ? (
          <Avatar name={client.name} />
        ) : (
          <IconTile icon={entry.clientId ? 'folder-outline' : 'people-outline'} tone="neutral" />
        )
      }
      trailing={
        <View className="flex-row items-center gap-1.5">
          {entry.isPending && <PendingMark />}
          <Text weight="heavy" isTabular>
            {entry.end ? formatDuration(getWorkedMinutes(entry)) : t('time.timer.running')}
          </Text>
        </View>
      }
      onPress={isOwn ? () => navigate('TimeEntryEditor', { id: entry.id }) : undefined}
    >
      {isUndocumented(entry) && (
        <View className="mt-0.5 flex-row items-center gap-1">
          <Icon name="document-text-outline" size={14} color="warning" />
          <Text variant="caption" weight="bold" color="warning" className="shrink">
            {t('time.notDocumented')}
          </Text>
        </View>
      )}
    </ListItem>
  );
}
