import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ServiceRecord } from '@/api/schema';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { Text } from '@/components/text';
import { PdfViewer } from '@/features/files/pdf-viewer';
import { formatDuration } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getMonthOfDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { ExportSheet } from './export-sheet';
import { listRecordExports } from './exports';
import { MonthPicker } from './month-picker';
import { useServiceRecord } from './server-queries';

/** Whoever reads the client previews the record. Only a manager shares it. */
export function ServiceRecordScreen({ route: { params } }: RouteProps<'ServiceRecord'>) {
  const { t } = useTranslation();
  const { isManager } = useAccount();
  const { today } = useFormat();
  const [month, setMonth] = useState(params.month ?? getMonthOfDay(today));
  const [isExporting, setIsExporting] = useState(false);
  const query = useServiceRecord(params.clientId, month);
  const { data } = query;

  return (
    <Screen
      title={t('statements.serviceRecord')}
      layout={data ? 'fill' : 'scroll'}
      toolbar={
        <>
          <MonthPicker month={month} onChange={setMonth} />
          {data && <RecordSummary record={data.record} />}
        </>
      }
      actions={
        isManager && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            isDisabled={!data}
            onPress={() => setIsExporting(true)}
          />
        )
      }
    >
      {data ? <PdfViewer key={month} bytes={data.pdfBytes} /> : <QueryFallback query={query} />}
      {isExporting && data && (
        <ExportSheet
          title={data.record.clientName}
          options={listRecordExports(data.record, data.pdfBytes)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}

function RecordSummary({ record }: { record: ServiceRecord }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {record.clientName}
        </Text>
        <Text variant="caption" color="foreground-muted" isTabular>
          {t('statements.billable', { duration: formatDuration(record.billableMinutes) })}
        </Text>
        {record.overQuotaMinutes > 0 && (
          <Text variant="caption" weight="bold" color="warning">
            {t('statements.overQuota', { duration: formatDuration(record.overQuotaMinutes) })}
          </Text>
        )}
      </View>
      {record.provisional ? (
        <Pill tone="warning" label={t('statements.provisional')} />
      ) : (
        <Pill tone="primary" icon="lock-closed" label={t('statements.final')} />
      )}
    </Card>
  );
}
