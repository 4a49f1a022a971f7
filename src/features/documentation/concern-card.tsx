import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Documentation } from '@/api/schema';
import { Button } from '@/components/button';
import { joinClasses } from '@/components/class-names';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { useFormat } from '@/i18n/use-format';
import { useAccount, useSession } from '@/session/session-context';
import { useUserName, useUsers } from '@/session/users';

import { acknowledgeConcern } from './mutations';

/** An entry's child protection concern and who has seen it. `children` are further actions. */
export function ConcernCard({ entry, children }: { entry: Documentation; children?: ReactNode }) {
  const { t } = useTranslation();
  const session = useSession();
  const { formatDateTime } = useFormat();
  const { user, isCoordinator } = useAccount();
  const getUserName = useUserName();
  const hasOtherCoordinator = useUsers().data?.activeUsers.some(
    ({ id, role }) => id !== user.id && role !== 'caseworker',
  );
  const acknowledgement = useAction(() => acknowledgeConcern(session, entry));

  const isAuthor = entry.authorId === user.id;
  const { concernAcknowledgedAt: acknowledgedAt, concernAcknowledgedBy: acknowledgedBy } = entry;
  const color = acknowledgedAt ? 'foreground-muted' : 'danger';
  return (
    <View
      className={joinClasses(
        'gap-2 rounded-card p-4',
        acknowledgedAt ? 'bg-surface-muted' : 'bg-danger-soft',
      )}
    >
      <View className="flex-row items-center gap-2">
        <Icon name="warning" size={18} color={color} />
        <Text role="heading" weight="heavy" color={acknowledgedAt ? 'foreground' : color} className="flex-1">
          {t('documentation.concern.title')}
        </Text>
      </View>
      {!!entry.concernSummary && <Text>{entry.concernSummary}</Text>}
      <Text variant="caption" weight="bold" color={color} aria-live="polite">
        {acknowledgedAt
          ? t('documentation.concern.acknowledgedBy', {
              name: getUserName(acknowledgedBy),
              time: formatDateTime(acknowledgedAt),
            })
          : t(isAuthor ? 'documentation.concern.unseenByAuthor' : 'documentation.concern.unseen')}
      </Text>
      {!acknowledgedAt && isCoordinator && (!isAuthor || hasOtherCoordinator === false) && (
        <Button
          label={t('documentation.concern.acknowledge')}
          icon="checkmark"
          size="small"
          onPress={acknowledgement.run}
        />
      )}
      {children}
    </View>
  );
}
