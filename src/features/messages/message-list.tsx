import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Thread } from '@/api/schema';
import { IconButton } from '@/components/button';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { getDeliveryText } from './message-bubble';
import { MessageListItem } from './message-list-item';
import { findFirstUnreadIndex, getMessageRow, type UnreadRange } from './message-rows';
import type { ThreadMessage } from './read-messages';

/** Further than this from the newest message, the list keeps its position and offers a way back. */
const NEAR_END_DISTANCE = 160;
const MEASURE_DELAY_MS = 50;
const keepsPosition = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END_DISTANCE };

interface MessageListProps {
  listRef: RefObject<FlatList<ThreadMessage> | null>;
  thread: Thread;
  /** Newest first. */
  messages: ThreadMessage[];
  unreadRange: UnreadRange;
  hasOlderMessages: boolean;
  onLoadOlder(): void;
}

/** Inverted, so the newest message stays above the keyboard and older pages load without a jump. */
export function MessageList({
  listRef,
  thread,
  messages,
  unreadRange,
  hasOlderMessages,
  onLoadOlder,
}: MessageListProps) {
  const { t } = useTranslation();
  const { user, timeZone } = useAccount();
  const getUserName = useUserName();
  const [isNearEnd, setIsNearEnd] = useState(true);
  const firstUnreadIndex = useMemo(
    () => findFirstUnreadIndex(messages, unreadRange, user.id),
    [messages, unreadRange, user.id],
  );
  const rowOptions = { timeZone, hasOlderMessages, firstUnreadId: messages[firstUnreadIndex]?.id };

  const hasOpened = useRef(false);
  const retryTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(retryTimer.current), []);

  function scrollToRow(index: number): void {
    listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
  }

  function openAtUnreadMarker(): void {
    if (!hasOpened.current && firstUnreadIndex >= 0) scrollToRow(firstUnreadIndex);
    hasOpened.current = true;
  }

  function renderMessage({ item: message, index }: { item: ThreadMessage; index: number }) {
    const isOwn = message.senderId === user.id;
    return (
      <MessageListItem
        {...getMessageRow(messages, index, rowOptions)}
        deliveryText={isOwn ? getDeliveryText(t, thread, message) : undefined}
        senderName={!isOwn && thread.kind === 'group' ? getUserName(message.senderId) : undefined}
      />
    );
  }

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={messages}
        renderItem={renderMessage}
        keyExtractor={(message) => message.id}
        initialNumToRender={12}
        windowSize={9}
        onEndReached={onLoadOlder}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={keepsPosition}
        onLayout={openAtUnreadMarker}
        // Rows differ in height, so the list has to render its way to a row before it can measure it.
        onScrollToIndexFailed={({ index, averageItemLength }) => {
          listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
          retryTimer.current = setTimeout(() => scrollToRow(index), MEASURE_DELAY_MS);
        }}
        onScrollBeginDrag={() => clearTimeout(retryTimer.current)}
        onScroll={(event) => setIsNearEnd(event.nativeEvent.contentOffset.y < NEAR_END_DISTANCE)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 12 }}
      />
      {!isNearEnd && (
        <IconButton
          icon="chevron-down"
          label={t('messages.showNewest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          className="absolute bottom-3 right-4"
        />
      )}
    </View>
  );
}
