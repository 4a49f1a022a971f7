import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';

import { MessageBubble } from './message-bubble';
import type { MessageRow } from './message-rows';

type MessageListItemProps = MessageRow & { deliveryText?: string; senderName?: string };

/** A message with the separators above it. A receipt renders only the rows whose `deliveryText` it changes. */
export const MessageListItem = memo(function MessageListItem({
  message,
  startsDay,
  isFirstUnread,
  startsRun,
  deliveryText,
  senderName,
}: MessageListItemProps) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  return (
    <View className={startsRun ? 'gap-3 pt-3' : 'gap-3 pt-1'}>
      {!!startsDay && (
        <View role="heading" className="items-center">
          <Pill label={formatRelativeDay(startsDay, 'weekdayLong')} />
        </View>
      )}
      {isFirstUnread && (
        <View role="heading" className="flex-row items-center gap-3">
          <View className="h-px flex-1 bg-danger/40" />
          <Text variant="small" weight="bold" color="danger">
            {t('messages.unreadMarker')}
          </Text>
          <View className="h-px flex-1 bg-danger/40" />
        </View>
      )}
      <MessageBubble
        message={message}
        deliveryText={deliveryText}
        senderName={startsRun ? senderName : undefined}
      />
    </View>
  );
});
