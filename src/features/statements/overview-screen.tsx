import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/button';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SegmentedControl } from '@/components/segmented-control';
import { useFormat } from '@/i18n/use-format';
import { addMonths, getMonthOfDay } from '@/lib/dates';

import { ExportSheet } from './export-sheet';
import { getArchiveExport, listEntryExports } from './exports';
import { LockAllButton } from './manager-actions';
import { MonthPicker } from './month-picker';
import { useStoredStatements } from './queries';
import { useStatementOverview } from './server-queries';
import { ServiceRecordList } from './service-record-list';
import { StaffStatementList } from './staff-statement-list';

const tabs = ['staff', 'records'] as const;
type Tab = (typeof tabs)[number];

/** A manager's month end. It opens on the previous month. */
export function OverviewScreen({ route }: RouteProps<'StatementOverview'>) {
  const { t } = useTranslation();
  const { today, formatMonth } = useFormat();
  const [month, setMonth] = useState(route.params?.month ?? addMonths(getMonthOfDay(today), -1));
  const [tab, setTab] = useState<Tab>('staff');
  const [isExporting, setIsExporting] = useState(false);
  const overviewQuery = useStatementOverview(month);
  const hasHours = overviewQuery.data?.items.some(({ totalMinutes }) => totalMinutes > 0) ?? false;
  const storedStatements = useStoredStatements(month).data ?? [];
  const submittedUserIds = storedStatements
    .filter(({ status }) => status === 'submitted')
    .map(({ userId }) => userId);

  const tabControl = (
    <SegmentedControl<Tab>
      options={tabs.map((value) => ({ value, label: t(`statements.tabs.${value}`) }))}
      value={tab}
      onChange={setTab}
    />
  );

  return (
    <Screen
      title={t('navigation.statements')}
      actions={
        <IconButton
          icon="share-outline"
          label={t('statements.export')}
          isDisabled={!hasHours}
          onPress={() => setIsExporting(true)}
        />
      }
      toolbar={<MonthPicker month={month} onChange={setMonth} />}
      layout="fill"
      footer={
        tab === 'staff' && submittedUserIds.length > 0 ? (
          <LockAllButton month={month} userIds={submittedUserIds} />
        ) : (
          hasHours && (
            <Button
              label={t('statements.exportMonth')}
              icon="share-outline"
              variant={tab === 'staff' ? 'secondary' : 'primary'}
              onPress={() => setIsExporting(true)}
              className="flex-1"
            />
          )
        )
      }
    >
      {tab === 'staff' ? (
        <StaffStatementList
          month={month}
          query={overviewQuery}
          storedStatements={storedStatements}
          header={tabControl}
        />
      ) : (
        <ServiceRecordList month={month} header={tabControl} />
      )}
      {isExporting && (
        <ExportSheet
          title={formatMonth(month)}
          options={[getArchiveExport(month), ...listEntryExports(month)]}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
