import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { ConflictBanner } from '@/features/sync/conflict-banner';
import { SyncPill } from '@/features/sync/sync-pill';

export function DashboardScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.home')} actions={<SyncPill />}>
      <ConflictBanner />
    </Screen>
  );
}
