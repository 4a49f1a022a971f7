import { useTranslation } from 'react-i18next';

import type { StatementStatus } from '@/api/schema';
import type { IconName } from '@/components/icon';
import { Pill } from '@/components/pill';

const iconsByStatus: Record<StatementStatus, IconName | undefined> = {
  open: undefined,
  submitted: 'paper-plane',
  locked: 'lock-closed',
};

/** For the hero card. */
export function StatusPill({ status }: { status: StatementStatus }) {
  const { t } = useTranslation();
  return <Pill tone="onHero" icon={iconsByStatus[status]} label={t(`statements.statuses.${status}`)} />;
}
