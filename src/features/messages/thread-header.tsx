import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Thread, User } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Text } from '@/components/text';

import { useThreadName } from './thread-name';

/** A group's header opens its details. `colleague` is the other member of a direct thread. */
export function ThreadHeader({ thread, colleague }: { thread: Thread; colleague: User | undefined }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const name = useThreadName()(thread);
  const content = (
    <>
      <Avatar name={name} size={44} />
      <View className="flex-1">
        <Text role="heading" weight="bold" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="foreground-muted" numberOfLines={1}>
          {colleague
            ? t(`roles.${colleague.role}`)
            : t('messages.memberCount', { count: thread.memberIds.length })}
        </Text>
      </View>
    </>
  );
  if (thread.kind === 'direct') return <View className="flex-row items-center gap-3">{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => navigate('GroupDetails', { id: thread.id })}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
