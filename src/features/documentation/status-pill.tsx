import { useTranslation } from 'react-i18next';

import type { Documentation } from '@/api/schema';
import { Pill } from '@/components/pill';

export function StatusPill({ entry, isSuperseded }: { entry: Documentation; isSuperseded?: boolean }) {
  const { t } = useTranslation();
  if (isSuperseded) return <Pill label={t('documentation.status.superseded')} />;
  if (entry.status === 'final')
    return <Pill label={t('documentation.status.final')} tone="primary" icon="lock-closed" />;
  return <Pill label={t('documentation.status.draft')} tone="warning" />;
}
