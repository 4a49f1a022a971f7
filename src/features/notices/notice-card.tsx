import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { PendingMark, Pill } from '@/components/pill';
import { Text } from '@/components/text';
import type { Cached } from '@/database/read-records';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';

export function NoticeCard({ notice }: { notice: Cached<'notice'> }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDateTime } = useFormat();
  const getUserName = useUserName();
  const isUnread = !notice.readBy.includes(useSession().userId);
  return (
    <Card className="gap-1.5" onPress={() => navigate('Notice', { id: notice.id })}>
      {(isUnread || notice.pinned) && (
        <View className="flex-row flex-wrap gap-2 pb-0.5">
          {isUnread && <Pill tone="danger" label={t('notices.unread')} />}
          {notice.pinned && <Pill tone="info" icon="pin" label={t('notices.pinned')} />}
        </View>
      )}
      <Text variant="heading" weight={isUnread ? 'heavy' : 'bold'} numberOfLines={3}>
        {notice.title}
      </Text>
      <Text color={isUnread ? 'foreground' : 'foreground-muted'} numberOfLines={2}>
        {notice.body.replace(/\s+/g, ' ')}
      </Text>
      <View className="flex-row items-center gap-2 pt-1">
        <Text variant="caption" color="foreground-muted" className="flex-1">
          {joinParts(getUserName(notice.authorId), formatDateTime(notice.publishedAt))}
        </Text>
        {notice.isPending && <PendingMark />}
      </View>
    </Card>
  );
}
