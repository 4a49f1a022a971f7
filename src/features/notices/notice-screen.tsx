import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { PendingMark, Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { Text } from '@/components/text';
import type { Cached } from '@/database/read-records';
import { useFormat } from '@/i18n/use-format';
import { useRecord } from '@/session/queries';
import { useAccount, useSession } from '@/session/session-context';
import { useIsScreenVisible } from '@/session/use-is-screen-visible';
import { useUserName } from '@/session/users';

import { markNoticeRead } from './mutations';
import { NoticeActions } from './notice-actions';
import { NoticeReaders } from './notice-readers';

export function NoticeScreen({ route }: RouteProps<'Notice'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const session = useSession();
  const { isCoordinator } = useAccount();
  const query = useRecord('notice', id);
  const notice = query.data;

  const isBeingRead = useIsScreenVisible() && !!notice;
  const { mutate: markRead } = useMutation({
    mutationFn: (noticeId: string) => markNoticeRead(session, noticeId),
  });
  useEffect(() => {
    if (isBeingRead) markRead(id);
  }, [isBeingRead, id, markRead]);

  return (
    <Screen title={t('notices.notice')} isRefreshable>
      {notice ? <NoticeContent notice={notice} /> : <QueryFallback query={query} />}
      {notice && isCoordinator && (
        <>
          <NoticeReaders notice={notice} />
          <NoticeActions notice={notice} />
        </>
      )}
    </Screen>
  );
}

function NoticeContent({ notice }: { notice: Cached<'notice'> }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const authorName = useUserName()(notice.authorId);
  return (
    <Card className="gap-3">
      {notice.pinned && (
        <View className="items-start">
          <Pill tone="info" icon="pin" label={t('notices.pinned')} />
        </View>
      )}
      <Text role="heading" variant="subtitle">
        {notice.title}
      </Text>
      <View className="flex-row items-center gap-3 border-b border-border pb-3">
        <Avatar name={authorName} size={38} />
        <View className="flex-1">
          <Text weight="bold">{authorName}</Text>
          <Text variant="caption" color="foreground-muted">
            {formatDateTime(notice.publishedAt)}
          </Text>
        </View>
        {notice.isPending && <PendingMark />}
      </View>
      <Text selectable>{notice.body}</Text>
      {!!notice.editedAt && (
        <Text variant="caption" color="foreground-muted">
          {t('notices.editedAt', { time: formatDateTime(notice.editedAt) })}
        </Text>
      )}
    </Card>
  );
}
