import { useTranslation } from 'react-i18next';

import type { Client } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Sheet } from '@/components/sheet';
import { joinParts } from '@/i18n/format';

import { useContacts } from './contact-queries';
import { useExternalApps } from './use-external-apps';

export function SafetyNote({ client }: { client: Client }) {
  const { t } = useTranslation();
  return client.safetyNote ? (
    <Banner icon="shield-outline" title={t('clients.safetyNote')} message={client.safetyNote} />
  ) : null;
}

/** Asks whom to call. It repeats the safety note, which often says who must not be told anything. */
export function CallSheet({ client, onClose }: { client: Client; onClose(): void }) {
  const { t } = useTranslation();
  const { callPhone } = useExternalApps();
  const contacts = useContacts(client.id).data?.filter((contact) => contact.phone);
  return (
    <Sheet title={t('clients.call')} onClose={onClose}>
      <SafetyNote client={client} />
      {contacts?.length === 0 && (
        <EmptyState
          isCompact
          icon="call-outline"
          title={t('clients.noPhoneTitle')}
          message={t('clients.noPhoneMessage')}
        />
      )}
      {!!contacts?.length && (
        <ListGroup>
          {contacts.map(({ id, name, relation, phone = '' }) => (
            <ListItem
              key={id}
              title={name}
              subtitle={joinParts(relation, phone)}
              leading={<Avatar name={name} />}
              trailing={<Icon name="call-outline" color="primary" />}
              onPress={() => {
                onClose();
                callPhone(phone);
              }}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
