import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { ConflictBanner } from '@/features/sync/conflict-banner';
import { SyncPill } from '@/features/sync/sync-pill';

export function CalendarScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.calendar')} actions={<SyncPill />}>
      <ConflictBanner />
    </Screen>
  );
}
