import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Button, IconButton, LinkButton } from '@/components/button';
import { CardList } from '@/components/card-list';
import { useConfirm } from '@/components/confirm';
import { ListItem } from '@/components/list-item';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { joinParts } from '@/i18n/format';
import { useRecord } from '@/session/queries';
import { useSession } from '@/session/session-context';
import { useUsers } from '@/session/users';

import { useOpenDirectThread } from './direct-thread';
import { leaveGroup } from './mutations';
import { RenameGroupSheet } from './rename-group-sheet';
import { useThreadName } from './thread-name';

export function GroupDetailsScreen({ route, navigation }: RouteProps<'GroupDetails'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const session = useSession();
  const confirm = useConfirm();
  const openDirectThread = useOpenDirectThread();
  const getThreadName = useThreadName();
  const users = useUsers().data?.usersById;
  const query = useRecord('thread', id);
  const [isRenaming, setIsRenaming] = useState(false);

  const leaving = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('messages.leaveTitle'),
      message: t('messages.leaveMessage'),
      confirmLabel: t('messages.leave'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveGroup(session, id);
    // The thread lies below this screen.
    navigation.pop(2);
  });

  const group = query.data;
  if (!group) {
    return (
      <Screen title={t('messages.groupDetails')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const members = [...(users?.values() ?? [])].filter((user) => group.memberIds.includes(user.id));
  const membersHeader = (
    <SectionHeader
      title={t('messages.memberCount', { count: group.memberIds.length })}
      trailing={
        <LinkButton label={t('common.add')} onPress={() => navigation.navigate('AddMembers', { id })} />
      }
    />
  );
  return (
    <Screen
      title={t('messages.groupDetails')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('messages.renameGroup')}
          onPress={() => setIsRenaming(true)}
        />
      }
      layout="fill"
    >
      <CardList
        header={
          <View className="items-center gap-2 py-2">
            <Avatar name={getThreadName(group)} size={76} />
            <Text variant="subtitle" className="text-center">
              {getThreadName(group)}
            </Text>
            <Text variant="caption" color="foreground-muted" className="text-center">
              {t('messages.threadEmptyMessage')}
            </Text>
          </View>
        }
        sections={[{ key: 'members', header: membersHeader, items: members }]}
        renderItem={(user) => (
          <ListItem
            title={user.displayName}
            subtitle={joinParts(
              user.id === session.userId && t('messages.you'),
              user.active ? t(`roles.${user.role}`) : t('messages.deactivated'),
            )}
            leading={<Avatar name={user.displayName} />}
            onPress={user.active && user.id !== session.userId ? () => openDirectThread(user.id) : undefined}
          />
        )}
        footer={
          <Button label={t('messages.leave')} variant="danger" icon="exit-outline" onPress={leaving.run} />
        }
      />
      {isRenaming && <RenameGroupSheet group={group} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
