import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/api/schema';
import { ListGroup } from '@/components/card';
import { IconTile, type IconName } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Sheet } from '@/components/sheet';

import { getClientAddress } from './contact-links';
import { getClientName } from './client-name';
import { useExternalApps } from './use-external-apps';

export function ClientActionsSheet({ client, onClose }: { client: Client; onClose(): void }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { openMaps } = useExternalApps();
  const address = getClientAddress(client);
  const params = { clientId: client.id };

  function renderAction(title: string, icon: IconName, run: () => void) {
    function closeAndRun() {
      onClose();
      run();
    }
    return <ListItem title={title} leading={<IconTile icon={icon} />} onPress={closeAndRun} />;
  }

  return (
    <Sheet title={getClientName(client)} onClose={onClose}>
      <ListGroup>
        {!!address && renderAction(t('clients.openMaps'), 'navigate-outline', () => openMaps(address))}
        {renderAction(t('clients.addTime'), 'time-outline', () => navigate('TimeEntryEditor', params))}
        {renderAction(t('clients.addTask'), 'checkbox-outline', () => navigate('TaskEditor', params))}
        {renderAction(t('clients.serviceRecord'), 'receipt-outline', () => navigate('ServiceRecord', params))}
      </ListGroup>
    </Sheet>
  );
}
