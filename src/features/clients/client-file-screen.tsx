import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Client } from '@/api/schema';
import { NeedsConnectionBanner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SegmentedControl } from '@/components/segmented-control';
import { HistoryList } from '@/features/documentation/history/history-list';
import { StartTimerButton } from '@/features/time/start-timer-button';
import { useFormat } from '@/i18n/use-format';
import { useRecord } from '@/session/queries';

import { CallSheet } from './call-sheet';
import { ClientActionsSheet } from './client-actions-sheet';
import { ClientSummary } from './client-summary';
import { ContactsTab } from './contacts-tab';
import { FilesTab } from './files-tab';
import { MasterDataTab } from './master-data-tab';
import { useUnassignedClientFile } from './use-unassigned-client-file';

const TABS = ['masterData', 'contacts', 'files', 'history'] as const;

type Tab = (typeof TABS)[number];

export function ClientFileScreen({ route }: RouteProps<'ClientFile'>) {
  const { t } = useTranslation();
  const query = useRecord('client', route.params.id);
  if (query.data) return <ClientFile key={query.data.id} client={query.data} />;
  return (
    <Screen title={t('clients.clientFile')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function ClientFile({ client }: { client: Client }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('history');
  const [openSheet, setOpenSheet] = useState<'call' | 'actions'>();
  const closeSheet = () => setOpenSheet(undefined);
  const remoteFile = useUnassignedClientFile(client);

  const header = (
    <View className="gap-3">
      <ClientSummary client={client} />
      <SegmentedControl<Tab>
        options={TABS.map((value) => ({ value, label: t(`clients.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {remoteFile.isError && (tab === 'contacts' || tab === 'files') && (
        <NeedsConnectionBanner message={t('clients.notAssignedMessage')} />
      )}
    </View>
  );
  const actions = (
    <>
      <IconButton icon="call-outline" label={t('clients.call')} onPress={() => setOpenSheet('call')} />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('actions')}
      />
    </>
  );
  const tabProps = { client, header, isFetching: remoteFile.isLoading };

  return (
    <Screen actions={actions} footer={<ClientFileFooter client={client} />} layout="fill">
      {tab === 'masterData' && <MasterDataTab client={client} header={header} />}
      {tab === 'contacts' && <ContactsTab {...tabProps} />}
      {tab === 'files' && <FilesTab {...tabProps} />}
      {tab === 'history' && <HistoryList clientId={client.id} header={header} />}
      {openSheet === 'call' && <CallSheet client={client} onClose={closeSheet} />}
      {openSheet === 'actions' && <ClientActionsSheet client={client} onClose={closeSheet} />}
    </Screen>
  );
}

function ClientFileFooter({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { today } = useFormat();
  const canStartTimer = !client.closedOn || client.closedOn >= today;
  return (
    <View className="flex-1 flex-row flex-wrap items-start gap-2.5">
      <Button
        label={t('clients.newDocumentation')}
        onPress={() => navigate('DocumentationEditor', { clientId: client.id })}
        className="grow"
      />
      {canStartTimer && <StartTimerButton clientId={client.id} className="grow basis-36" />}
    </View>
  );
}
