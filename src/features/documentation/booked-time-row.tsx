import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Activity } from '@/api/schema';
import { IconTile, type IconName } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { PendingMark } from '@/components/pill';
import { Text } from '@/components/text';
import type { Cached } from '@/database/read-records';
import { getWorkedMinutes } from '@/features/time/rules/duration';
import { formatDuration, joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

const activityIcons: Record<Activity, IconName> = {
  direct_contact: 'timer-outline',
  indirect_work: 'create-outline',
  travel: 'car-outline',
  no_show: 'close-circle-outline',
  internal: 'people-outline',
};

/** A time entry inside its client's file, so it is titled by activity and names the colleague. */
export function BookedTimeRow({
  timeEntry,
  showsDay,
}: {
  timeEntry: Cached<'time_entry'>;
  showsDay?: boolean;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const getUserName = useUserName();
  const isOwn = useAccount().user.id === timeEntry.userId;
  const formatRange = showsDay ? format.formatDateTimeRange : format.formatTimeRange;
  return (
    <ListItem
      title={t(`time.activities.${timeEntry.activity}`)}
      subtitle={joinParts(
        formatRange(timeEntry.start, timeEntry.end),
        !isOwn && getUserName(timeEntry.userId),
        timeEntry.note,
      )}
      leading={<IconTile icon={activityIcons[timeEntry.activity]} tone="neutral" />}
      trailing={
        <View className="flex-row items-center gap-1.5">
          {timeEntry.isPending && <PendingMark />}
          <Text weight="heavy" isTabular>
            {timeEntry.end ? formatDuration(getWorkedMinutes(timeEntry)) : t('time.timer.running')}
          </Text>
        </View>
      }
      onPress={isOwn ? () => navigate('TimeEntryEditor', { id: timeEntry.id }) : undefined}
    />
  );
}
