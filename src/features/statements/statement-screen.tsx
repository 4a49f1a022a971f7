import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/button';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { useFormat } from '@/i18n/use-format';
import { getMonthOfDay } from '@/lib/dates';
import { useRecords } from '@/session/queries';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { ExportSheet } from './export-sheet';
import { listEntryExports } from './exports';
import { LockHint, ManagerActions } from './manager-actions';
import { MonthPicker } from './month-picker';
import type { StatementKey } from './mutations';
import { NoHours } from './no-hours';
import { getEntryFilter, useDueStatements, useStatement } from './queries';
import { useStatementDetail } from './server-queries';
import { StatementList } from './statement-list';
import { FindingsBanner, StatementSummary } from './statement-summary';
import { sumEntries } from './totals';

/** Without parameters, it opens the user's oldest month that is due, or else the current one. */
export function StatementScreen({ route: { params } }: RouteProps<'Statement'>) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { today } = useFormat();
  const dueQuery = useDueStatements();
  if (!dueQuery.data) {
    return (
      <Screen title={t('statements.title')}>
        <QueryFallback query={dueQuery} />
      </Screen>
    );
  }
  const userId = params?.userId ?? user.id;
  const dueMonth = userId === user.id ? dueQuery.data[0]?.month : undefined;
  const month = params?.month ?? dueMonth ?? getMonthOfDay(today);
  return <Statement key={`${userId} ${params?.month}`} userId={userId} month={month} />;
}

/** The user's own entries come from the phone, and a colleague's from the server. */
export function Statement({ userId, month: initialMonth }: StatementKey) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, isManager, timeZone } = useAccount();
  const userName = useUserName()(userId);
  const { formatMonth } = useFormat();
  const [month, setMonth] = useState(initialMonth);
  const [isExporting, setIsExporting] = useState(false);

  const isOwn = userId === user.id;
  const ownEntriesQuery = useRecords('time_entry', getEntryFilter(userId, month, timeZone), isOwn);
  const detailQuery = useStatementDetail(userId, month);
  const statement = useStatement(userId, month).data;
  const entries = isOwn ? ownEntriesQuery.data : detailQuery.data?.entries;
  const status = entries && statement !== undefined ? (statement?.status ?? 'open') : undefined;

  function renderFooter() {
    if (status === 'submitted' && isManager) return <ManagerActions userId={userId} month={month} />;
    if (status !== 'open') return undefined;
    return (
      <Button
        label={t(isOwn ? 'statements.submit' : 'statements.submitForColleague')}
        variant={isOwn && entries?.length ? 'primary' : 'secondary'}
        onPress={() => navigate('StatementCheck', { userId, month })}
        className="flex-1"
      />
    );
  }

  return (
    <Screen
      title={isOwn ? t('statements.title') : userName}
      actions={
        <>
          {isManager && isOwn && (
            <IconButton
              icon="people-outline"
              label={t('statements.allStaff')}
              onPress={() => navigate('StatementOverview', { month })}
            />
          )}
          <IconButton
            icon="share-outline"
            label={t('statements.export')}
            isDisabled={!entries?.length}
            onPress={() => setIsExporting(true)}
          />
        </>
      }
      toolbar={<MonthPicker month={month} onChange={setMonth} />}
      footer={renderFooter()}
      layout="fill"
    >
      <StatementList
        month={month}
        entries={entries}
        header={
          entries &&
          status && (
            <>
              <StatementSummary statement={statement ?? null} totals={sumEntries(entries)} />
              {status === 'submitted' && isManager && <LockHint month={month} />}
              {status !== 'locked' && (
                <FindingsBanner userId={userId} month={month} findings={detailQuery.data?.findings ?? []} />
              )}
            </>
          )
        }
        empty={
          <QueryFallback query={isOwn ? ownEntriesQuery : detailQuery}>
            <NoHours month={month} canAddTime={isOwn && status === 'open'} />
          </QueryFallback>
        }
      />
      {isExporting && (
        <ExportSheet
          title={formatMonth(month)}
          options={listEntryExports(month, userId)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
