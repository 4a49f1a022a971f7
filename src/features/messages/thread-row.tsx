import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { PendingMark, Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { getLastActivity, type ThreadSummary } from './read-messages';

/** More than a row's one line can show. */
const MAX_PREVIEW_LENGTH = 120;

export function ThreadRow({ name, summary }: { name: string; summary: ThreadSummary }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, timeZone } = useAccount();
  const format = useFormat();
  const getUserName = useUserName();
  const { thread, lastMessage, unreadCount, hasRejectedMessage } = summary;
  const isUnread = unreadCount > 0;
  const lastActivity = getLastActivity(summary);
  const day = getDay(lastActivity, timeZone);

  function getPreview(): string {
    if (!lastMessage) return t('messages.threadEmptyTitle');
    const text =
      lastMessage.text.replace(/\s+/g, ' ').slice(0, MAX_PREVIEW_LENGTH) || t('messages.attachment');
    if (lastMessage.senderId === user.id) return `${t('messages.you')}: ${text}`;
    return thread.kind === 'group' ? `${getUserName(lastMessage.senderId).split(' ')[0]}: ${text}` : text;
  }

  return (
    <Pressable
      role="button"
      onPress={() => navigate('Thread', { id: thread.id })}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-surface-muted"
    >
      <Avatar name={name} size={46} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight="bold" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text variant="small" color="foreground-muted" isTabular>
            {day === format.today ? format.formatTime(lastActivity) : format.formatRelativeDay(day, 'short')}
          </Text>
        </View>
        <View className="min-h-6 flex-row items-center gap-2">
          <Text
            variant="caption"
            weight={isUnread ? 'bold' : 'medium'}
            color={isUnread ? 'foreground' : 'foreground-muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {getPreview()}
          </Text>
          {hasRejectedMessage && <Pill tone="danger" label={t('messages.notSent')} />}
          {!hasRejectedMessage && (lastMessage?.sequence === 0 || thread.revision === 0) && <PendingMark />}
          {isUnread && (
            <View role="img" accessible aria-label={t('messages.unreadCount', { count: unreadCount })}>
              <Pill tone="danger" label={format.formatNumber(unreadCount)} />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
}
