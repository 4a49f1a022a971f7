import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthStatement, MonthStatementList, StatementStatus } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { CardList } from '@/components/card-list';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { formatDuration } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getDay, type Month } from '@/lib/dates';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';
import type { Tone } from '@/theme/tokens';

import { HoursCard } from './hours-card';
import { LockHint } from './manager-actions';

const groups: { status: StatementStatus; tone: Tone }[] = [
  { status: 'submitted', tone: 'info' },
  { status: 'open', tone: 'warning' },
  { status: 'locked', tone: 'primary' },
];

interface StaffStatementListProps {
  month: Month;
  query: UseQueryResult<MonthStatementList>;
  /** From the cache, which shows a change before the list has reloaded. */
  storedStatements: MonthStatement[];
  header: ReactNode;
}

export function StaffStatementList({ month, query, storedStatements, header }: StaffStatementListProps) {
  const { t } = useTranslation();
  const storedByUser = new Map(storedStatements.map((statement) => [statement.userId, statement]));
  const statements = (query.data?.items ?? []).map(
    (statement) => storedByUser.get(statement.userId) ?? statement,
  );
  // Nobody waits for the statement of a colleague without hours.
  const expected = statements.filter(({ totalMinutes, status }) => totalMinutes > 0 || status !== 'open');
  const lockedCount = expected.filter(({ status }) => status === 'locked').length;

  const sections = groups.map(({ status, tone }) => {
    const items = statements.filter((statement) => statement.status === status);
    const count = <Pill label={String(items.length)} tone={tone} />;
    return {
      key: status,
      items,
      header: <SectionHeader title={t(`statements.statuses.${status}`)} trailing={count} />,
    };
  });

  return (
    <CardList
      sections={sections}
      renderItem={(statement) => <StaffStatementRow statement={statement} />}
      header={
        <>
          {header}
          {query.data && (
            <HoursCard
              label={t('statements.teamHours')}
              minutes={statements.reduce((sum, { totalMinutes }) => sum + totalMinutes, 0)}
              fraction={lockedCount / expected.length}
              caption={
                expected.length > 0
                  ? t('statements.lockedShare', { lockedCount, totalCount: expected.length })
                  : t('statements.emptyTitle')
              }
            />
          )}
          {statements.some(({ status }) => status === 'submitted') && <LockHint month={month} />}
        </>
      }
      empty={<QueryFallback query={query} />}
    />
  );
}

function StaffStatementRow({ statement }: { statement: MonthStatement }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDay } = useFormat();
  const { timeZone } = useAccount();
  const { userId, month, status, totalMinutes, reopenReason } = statement;
  const name = useUserName()(userId);
  const changedAt = statement.lockedAt ?? statement.submittedAt;

  function getSubtitle(): string {
    if (changedAt)
      return `${t(`statements.statuses.${status}`)} · ${formatDay(getDay(changedAt, timeZone), 'short')}`;
    if (reopenReason) return t('statements.reopenedTitle');
    return t(totalMinutes > 0 ? 'statements.notSubmitted' : 'statements.noHours');
  }

  return (
    <ListItem
      title={name}
      subtitle={getSubtitle()}
      leading={<Avatar name={name} />}
      trailing={
        <Text weight="heavy" color={totalMinutes > 0 ? 'foreground' : 'foreground-muted'} isTabular>
          {formatDuration(totalMinutes)}
        </Text>
      }
      hasChevron
      onPress={() => navigate('Statement', { userId, month })}
    />
  );
}
