import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useRecords } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { NoticeCard } from './notice-card';

export function NoticesScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isCoordinator } = useAccount();
  const query = useRecords('notice', { order: 'descending' });
  const sections = useMemo(() => {
    const notices = query.data ?? [];
    return [
      { key: 'pinned', items: notices.filter((notice) => notice.pinned) },
      { key: 'others', items: notices.filter((notice) => !notice.pinned) },
    ];
  }, [query.data]);

  const postNotice = isCoordinator
    ? { label: t('notices.newNotice'), onPress: () => navigate('NoticeEditor') }
    : undefined;
  return (
    <Screen
      title={t('navigation.notices')}
      actions={postNotice && <IconButton icon="add" variant="primary" {...postNotice} />}
      layout="fill"
    >
      <CardList
        layout="separate"
        sections={sections}
        renderItem={(notice) => <NoticeCard notice={notice} />}
        empty={
          <QueryFallback query={query}>
            <EmptyState
              icon="megaphone-outline"
              title={t('notices.emptyTitle')}
              message={t(isCoordinator ? 'notices.emptyCoordinatorMessage' : 'notices.emptyMessage')}
              action={postNotice}
            />
          </QueryFallback>
        }
      />
    </Screen>
  );
}
