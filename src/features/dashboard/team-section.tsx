import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/card';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { SectionHeader } from '@/components/section-header';
import { useMonthBillingSummary } from '@/features/quotas/queries';
import { useStatementsToLock } from '@/features/statements/queries';
import { useFormat } from '@/i18n/use-format';
import { getMonthOfDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import type { AttentionItem } from './attention/kinds';
import { AttentionRow } from './attention/attention-row';
import { ProgressCard } from './progress-card';

/** For coordinators: who is away. Managers also see the statements to lock and the month's billing. */
export function TeamSection({ absentItems }: { absentItems: AttentionItem[] }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isManager } = useAccount();
  const { formatMonth } = useFormat();
  const getUserName = useUserName();
  const statements = useStatementsToLock().data ?? [];
  const statementItems = statements.map(({ id, userId, month }) => ({
    id,
    title: getUserName(userId),
    detail: formatMonth(month),
    open: () => navigate('Statement', { month, userId }),
  }));
  return (
    <>
      <SectionHeader title={t('dashboard.team')} />
      <ListGroup>
        {absentItems.length > 0 ? (
          <AttentionRow kind="absentToday" items={absentItems} />
        ) : (
          <ListItem
            title={t('dashboard.nobodyAbsent')}
            leading={<IconTile icon="people-outline" />}
            onPress={() => navigate('Tabs', { screen: 'Staff' })}
          />
        )}
        {statementItems.length > 0 && (
          <AttentionRow
            kind="statementsToLock"
            items={statementItems}
            onOpenList={() => navigate('StatementOverview', { month: statements[0]?.month })}
          />
        )}
      </ListGroup>
      {isManager && <MonthBillingCard />}
    </>
  );
}

function MonthBillingCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { today, formatDay } = useFormat();
  const summary = useMonthBillingSummary().data;
  if (!summary?.approvedMinutes) return null;
  return (
    <ProgressCard
      title={t('dashboard.billableIn', { month: formatDay(today, 'monthName') })}
      minutes={summary.billableMinutes}
      targetMinutes={summary.approvedMinutes}
      onPress={() => navigate('StatementOverview', { month: getMonthOfDay(today) })}
    />
  );
}
