import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Notice } from '@/api/schema';
import { ListGroup } from '@/components/card';
import { useConfirm } from '@/components/confirm';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useSession } from '@/session/session-context';

import { saveNotice, withdrawNotice } from './mutations';

/** What a coordinator can do with a notice. */
export function NoticeActions({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();

  const pinning = useAction(() => saveNotice(session, { ...notice, pinned: !notice.pinned }));
  const withdrawal = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('notices.withdrawTitle'),
      message: t('notices.withdrawMessage'),
      confirmLabel: t('notices.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await withdrawNotice(session, notice.id);
    navigation.goBack();
    showToast({ message: t('notices.withdrawn') });
  });

  return (
    <ListGroup>
      <ListItem
        title={t('common.edit')}
        leading={<IconTile icon="create-outline" size={36} />}
        onPress={() => navigation.navigate('NoticeEditor', { id: notice.id })}
      />
      <ListItem
        title={t(notice.pinned ? 'notices.unpin' : 'notices.pin')}
        leading={<IconTile icon="pin-outline" tone="info" size={36} />}
        hasChevron={false}
        onPress={pinning.run}
      />
      <ListItem
        title={t('notices.withdraw')}
        leading={<IconTile icon="trash-outline" tone="danger" size={36} />}
        hasChevron={false}
        onPress={withdrawal.run}
      />
    </ListGroup>
  );
}
