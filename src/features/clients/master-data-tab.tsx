import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Client } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { ListGroup } from '@/components/card';
import { DetailRow, ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { useContentBottomPadding } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { SyncRefreshControl } from '@/components/sync-refresh-control';
import { Text } from '@/components/text';
import { ClientTasks } from '@/features/tasks/client-tasks';
import { useFormat } from '@/i18n/use-format';
import { useUserName } from '@/session/users';

import { AddressRow } from './address-row';
import { getClientAddress } from './contact-links';

export function MasterDataTab({ client, header }: { client: Client; header: ReactElement }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const getUserName = useUserName();
  const paddingBottom = useContentBottomPadding();
  const details = [
    { label: t('clients.birthDate'), value: formatDay(client.birthDate, 'long') },
    { label: t('clients.custody'), value: client.custody },
    { label: t('clients.language'), value: client.language },
    { label: t('clients.fileNumber'), value: client.fileNumber },
    {
      label: t('clients.status'),
      value: t(client.status === 'active' ? 'clients.statusActive' : 'clients.closed'),
    },
  ].filter(({ value }) => value);

  return (
    <ScrollView refreshControl={<SyncRefreshControl />}>
      <View className="gap-3 px-4" style={{ paddingBottom }}>
        {header}
        <ListGroup>
          {!!getClientAddress(client) && <AddressRow client={client} />}
          {details.map((detail) => (
            <DetailRow key={detail.label} {...detail} />
          ))}
        </ListGroup>
        <Text variant="caption" color="foreground-muted" className="px-0.5">
          {t('clients.masterDataHint')}
        </Text>
        <ClientTasks clientId={client.id} />
        <SectionHeader title={t('clients.assignedStaff')} />
        <ListGroup>
          {client.assignedUserIds.length === 0 && <ListItem title={t('clients.noStaff')} />}
          {client.assignedUserIds.map((userId) => (
            <ListItem
              key={userId}
              title={getUserName(userId)}
              leading={<Avatar name={getUserName(userId)} size={36} />}
              trailing={
                !client.permanentUserIds.includes(userId) && <Pill tone="info" label={t('clients.cover')} />
              }
            />
          ))}
        </ListGroup>
      </View>
    </ScrollView>
  );
}
