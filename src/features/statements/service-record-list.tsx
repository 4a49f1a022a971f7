import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceRecordSummary } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { formatDuration, joinParts } from '@/i18n/format';
import type { Month } from '@/lib/dates';

import { HoursCard } from './hours-card';
import { useServiceRecordSummaries } from './server-queries';

export function ServiceRecordList({ month, header }: { month: Month; header: ReactNode }) {
  const { t } = useTranslation();
  const query = useServiceRecordSummaries(month);
  const records = useMemo(
    () => (query.data?.items ?? []).map((item) => ({ ...item, id: item.clientId })),
    [query.data],
  );
  const finalCount = records.filter((record) => !record.provisional).length;
  const overQuotaMinutes = records.reduce((sum, record) => sum + record.overQuotaMinutes, 0);

  const sections = [true, false].map((isProvisional) => {
    const items = records.filter((record) => record.provisional === isProvisional);
    const title = t(isProvisional ? 'statements.provisional' : 'statements.readyToSend');
    const count = <Pill label={String(items.length)} tone={isProvisional ? 'warning' : 'primary'} />;
    return { key: title, items, header: <SectionHeader title={title} trailing={count} /> };
  });

  return (
    <CardList
      sections={sections}
      renderItem={(record) => <ServiceRecordRow record={record} month={month} />}
      header={
        <>
          {header}
          {records.length > 0 && (
            <HoursCard
              label={t('statements.billableHours')}
              minutes={records.reduce((sum, record) => sum + record.billableMinutes, 0)}
              fraction={finalCount / records.length}
              caption={t('statements.readyShare', { finalCount, totalCount: records.length })}
              notes={[
                overQuotaMinutes > 0 &&
                  t('statements.overQuota', { duration: formatDuration(overQuotaMinutes) }),
              ]}
            />
          )}
        </>
      }
      empty={
        <QueryFallback query={query}>
          <EmptyState
            icon="document-text-outline"
            title={t('statements.noRecordsTitle')}
            message={t('statements.noRecordsMessage')}
          />
        </QueryFallback>
      }
    />
  );
}

function ServiceRecordRow({ record, month }: { record: ServiceRecordSummary; month: Month }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { clientId, clientName, overQuotaMinutes, outsideQuotaMinutes } = record;
  const warning = joinParts(
    overQuotaMinutes > 0 && t('statements.overQuota', { duration: formatDuration(overQuotaMinutes) }),
    outsideQuotaMinutes > 0 &&
      t('statements.outsideQuota', { duration: formatDuration(outsideQuotaMinutes) }),
  );
  return (
    <ListItem
      title={clientName}
      subtitle={record.fileNumber}
      leading={<Avatar name={clientName} />}
      trailing={
        <Text weight="heavy" isTabular>
          {formatDuration(record.billableMinutes)}
        </Text>
      }
      hasChevron
      onPress={() => navigate('ServiceRecord', { clientId, month })}
    >
      {!!warning && (
        <Text variant="caption" weight="bold" color="warning">
          {warning}
        </Text>
      )}
    </ListItem>
  );
}
