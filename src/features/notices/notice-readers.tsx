import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notice } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { Icon } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { ProgressBar } from '@/components/progress-bar';
import { SectionHeader } from '@/components/section-header';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useUsers } from '@/session/users';

/** How many of the active users, the author aside, have read a notice. A tap lists them. */
export function NoticeReaders({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const recipients = (useUsers().data?.activeUsers ?? []).filter((user) => user.id !== notice.authorId);
  if (recipients.length === 0) return null;

  const readers = recipients.filter((user) => notice.readBy.includes(user.id));
  const label = t('notices.readBy', { readerCount: readers.length, recipientCount: recipients.length });
  const sections = [
    {
      key: 'unread',
      header: <SectionHeader variant="overline" title={t('notices.notReadYet')} />,
      items: recipients.filter((user) => !readers.includes(user)),
    },
    { key: 'read', header: <SectionHeader variant="overline" title={t('notices.read')} />, items: readers },
  ];
  return (
    <>
      <Card className="gap-2.5" onPress={() => setIsListOpen(true)}>
        <View className="flex-row items-center gap-3">
          <Text weight="bold" className="flex-1">
            {label}
          </Text>
          <Icon name="chevron-forward" size={18} color="foreground-muted" />
        </View>
        <ProgressBar fraction={readers.length / recipients.length} label={t('notices.read')} />
      </Card>
      {isListOpen && (
        <Sheet title={label} layout="fill" onClose={() => setIsListOpen(false)}>
          <CardList
            sections={sections}
            renderItem={(user) => (
              <ListItem
                title={user.displayName}
                subtitle={t(`roles.${user.role}`)}
                leading={<Avatar name={user.displayName} />}
                trailing={readers.includes(user) && <Icon name="checkmark-done" color="primary" />}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
