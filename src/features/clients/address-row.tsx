import { useTranslation } from 'react-i18next';

import type { Client } from '@/api/schema';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';

import { getClientAddress } from './contact-links';
import { useExternalApps } from './use-external-apps';

/** Shows the street above the town, and opens the address in the phone's maps app. */
export function AddressRow({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { openMaps } = useExternalApps();
  return (
    <ListItem
      title={getClientAddress(client, '\n')}
      subtitle={t('clients.openMaps')}
      leading={<IconTile icon="navigate-outline" tone="info" />}
      onPress={() => openMaps(getClientAddress(client))}
    />
  );
}
