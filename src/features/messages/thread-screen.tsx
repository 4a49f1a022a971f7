import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { useAction } from '@/components/use-action';
import { requestNotificationPermissionOnce } from '@/features/notifications/permission';
import { useIsOnline, useSession } from '@/session/session-context';
import { useUsers } from '@/session/users';

import { Composer } from './composer';
import { MessageList } from './message-list';
import { buildNewThread } from './mutations';
import { useOpenThread } from './open-thread';
import { useMessages, useThreadSummaries } from './queries';
import type { ThreadMessage, ThreadSummary } from './read-messages';
import { getReadSequence } from './receipts';
import { ThreadHeader } from './thread-header';

type OpenThread = Pick<ThreadSummary, 'thread' | 'unreadCount' | 'lastUnreadSequence'>;

export function ThreadScreen({ route }: RouteProps<'Thread'>) {
  const { id, colleagueId } = route.params;
  const session = useSession();
  const query = useThreadSummaries();
  const unsavedThread = useMemo(
    () =>
      colleagueId && {
        thread: buildNewThread(session, id, [colleagueId]),
        unreadCount: 0,
        lastUnreadSequence: 0,
      },
    [session, id, colleagueId],
  );
  const openThread = query.data && (query.data.find((summary) => summary.thread.id === id) ?? unsavedThread);
  if (!openThread) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  // A tapped notification can change the id of a mounted screen.
  return <Conversation key={id} {...openThread} />;
}

function Conversation({ thread, unreadCount, lastUnreadSequence }: OpenThread) {
  const { t } = useTranslation();
  const session = useSession();
  const { navigate } = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const [unreadAtOpen] = useState(() => ({
    unreadCount,
    lastUnreadSequence,
    readSequence: getReadSequence(thread, session.userId),
  }));
  const query = useMessages(thread.id, unreadAtOpen.unreadCount);
  const colleagueId = thread.kind === 'direct' && thread.memberIds.find((id) => id !== session.userId);
  const colleague = useUsers().data?.usersById.get(colleagueId || '');

  useOpenThread(thread.id, lastUnreadSequence);

  const afterSending = useAction(async () => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    // The user now waits for an answer, so a notification is useful.
    await requestNotificationPermissionOnce(session.device);
  });

  const detailsButton = thread.kind === 'group' && (
    <IconButton
      icon="people-outline"
      label={t('messages.groupDetails')}
      onPress={() => navigate('GroupDetails', { id: thread.id })}
    />
  );
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <Screen
        titleContent={<ThreadHeader thread={thread} colleague={colleague} />}
        actions={detailsButton}
        toolbar={
          !isOnline && <Banner tone="neutral" icon="cloud-offline-outline" title={t('messages.offline')} />
        }
        layout="fill"
      >
        {query.data?.length ? (
          <MessageList
            listRef={listRef}
            thread={thread}
            messages={query.data}
            unreadRange={unreadAtOpen}
            hasOlderMessages={query.hasNextPage}
            onLoadOlder={() => void query.fetchNextPage({ cancelRefetch: false })}
          />
        ) : (
          <View className="flex-1 justify-center overflow-hidden px-4">
            <QueryFallback query={query}>
              <EmptyState
                isCompact
                icon="chatbubble-outline"
                title={t('messages.threadEmptyTitle')}
                message={t('messages.threadEmptyMessage')}
              />
            </QueryFallback>
          </View>
        )}
        <View
          className="border-t border-border bg-surface px-4 pt-3"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          {colleague?.active === false ? (
            <Banner tone="neutral" icon="person-remove-outline" title={t('errors.recipient_inactive')} />
          ) : (
            <Composer thread={thread} onSent={afterSending.run} />
          )}
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}
