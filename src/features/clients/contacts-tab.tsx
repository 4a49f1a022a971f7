import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Client } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { IconButton, LinkButton } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { Icon, type IconName } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { PendingMark } from '@/components/pill';
import { ListSkeleton, QueryFallback } from '@/components/query-state';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import type { Cached } from '@/database/read-records';

import { useContacts } from './contact-queries';
import { useExternalApps } from './use-external-apps';

export interface ClientTabProps {
  client: Client;
  header: ReactElement;
  /** The records of an unassigned client are on their way, so an empty list says nothing yet. */
  isFetching: boolean;
}

export function ContactsTab({ client, header, isFetching }: ClientTabProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useContacts(client.id);
  const addContact = {
    label: t('clients.addContact'),
    onPress: () => navigate('ContactEditor', { clientId: client.id }),
  };
  const sections = [
    {
      key: 'contacts',
      header: (
        <SectionHeader
          variant="overline"
          title={t('clients.contacts')}
          trailing={<LinkButton {...addContact} />}
        />
      ),
      items: query.data ?? [],
    },
  ];
  return (
    <CardList
      header={header}
      sections={sections}
      renderItem={(contact) => <ContactRow contact={contact} />}
      empty={
        <QueryFallback query={query}>
          {isFetching ? (
            <ListSkeleton rowCount={2} />
          ) : (
            <EmptyState
              isCompact
              icon="people-outline"
              title={t('clients.contactsEmptyTitle')}
              message={t('clients.contactsEmptyMessage')}
              action={{ ...addContact, icon: 'add' }}
            />
          )}
        </QueryFallback>
      }
    />
  );
}

function ContactRow({ contact }: { contact: Cached<'contact'> }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { callPhone, writeMail } = useExternalApps();
  const { id, clientId, name, relation, phone, email } = contact;
  const trailing = (
    <View className="-mr-2 flex-row items-center">
      {contact.isPending && <PendingMark />}
      <IconButton
        icon="create-outline"
        variant="ghost"
        label={t('clients.editNamedContact', { name })}
        onPress={() => navigate('ContactEditor', { clientId, id })}
      />
    </View>
  );
  return (
    <View>
      <ListItem title={name} subtitle={relation} leading={<Avatar name={name} />} trailing={trailing} />
      {!!(phone || email) && (
        <View className="-mt-3 pb-1.5 pl-[70px] pr-4">
          {!!phone && (
            <ContactLink
              icon="call-outline"
              text={phone}
              label={t('clients.callContact', { name, phone })}
              onPress={callPhone}
            />
          )}
          {!!email && (
            <ContactLink
              icon="mail-outline"
              text={email}
              label={t('clients.mailContact', { name, email })}
              onPress={writeMail}
            />
          )}
        </View>
      )}
    </View>
  );
}

function ContactLink({
  icon,
  text,
  label,
  onPress,
}: {
  icon: IconName;
  text: string;
  label: string;
  onPress(text: string): void;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress(text)}
      className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
    >
      <Icon name={icon} size={18} color="primary" />
      <Text color="primary" className="flex-1">
        {text}
      </Text>
    </Pressable>
  );
}
