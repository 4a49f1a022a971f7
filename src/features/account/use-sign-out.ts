import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/confirm';
import { useAction } from '@/components/use-action';
import { useSession, useSessionManager } from '@/session/session-context';
import { countUnsentRecords } from '@/sync/outbox-items';

/** Asks first, and names the unsent changes that would be lost. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const manager = useSessionManager();
  const { database } = useSession();
  return useAction(async () => {
    const { unsentCount } = await countUnsentRecords(database);
    const isConfirmed = await confirm({
      title: t('account.signOutTitle'),
      message:
        unsentCount > 0 ? t('account.signOutUnsent', { count: unsentCount }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await manager.signOut();
  }).run;
}
