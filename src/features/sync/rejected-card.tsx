import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { useConfirm } from '@/components/confirm';
import { IconTile } from '@/components/icon';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { useOpenDirectThread } from '@/features/messages/direct-thread';
import { getErrorText } from '@/i18n/error-text';
import { useSession } from '@/session/session-context';
import { useUsers } from '@/session/users';
import type { UnsentRecord } from '@/sync/outbox-items';
import { discardUnsentRecord, retryRejectedRecord } from '@/sync/save';

import { useChangeSummary } from './use-change-summary';
import { useOpenEditor } from './use-open-editor';

export function RejectedCard({ unsent }: { unsent: UnsentRecord }) {
  const { t } = useTranslation();
  const { icon, title, subtitle, typedText } = useChangeSummary(unsent);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="danger" />
        <View className="flex-1">
          <Text weight="bold">{title}</Text>
          <Text variant="caption" color="foreground-muted">
            {subtitle}
          </Text>
        </View>
      </View>
      <Text>{getErrorText(t, unsent.rejection)}</Text>
      {!!typedText && (
        <ScrollView
          nestedScrollEnabled
          className="max-h-48 rounded-control bg-surface-muted"
          contentContainerClassName="p-3"
        >
          <Text variant="caption" selectable>
            {typedText}
          </Text>
        </ScrollView>
      )}
      {unsent.rejection?.code === 'statement_not_open' && <MessageManagerButton />}
      <RejectedActions unsent={unsent} />
    </Card>
  );
}

function MessageManagerButton() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const openThread = useOpenDirectThread();
  const manager = useUsers().data?.activeUsers.find((user) => user.role === 'manager' && user.id !== userId);
  return manager ? <Button label={t('sync.messageManager')} onPress={() => openThread(manager.id)} /> : null;
}

function RejectedActions({ unsent }: { unsent: UnsentRecord }) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const openEditor = useOpenEditor(unsent);

  const retry = useAction(async () => {
    const overwritesOtherVersion = unsent.rejection?.code === 'revision_conflict';
    const question = {
      title: t('sync.overwriteTitle'),
      message: t('sync.overwriteMessage'),
      confirmLabel: t('sync.overwriteConfirm'),
    };
    if (!overwritesOtherVersion || (await confirm(question))) await retryRejectedRecord(session, unsent.id);
  });
  const discard = useAction(async () => {
    const question = {
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
    };
    if (await confirm({ ...question, isDestructive: true })) await discardUnsentRecord(session, unsent.id);
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      {openEditor && (
        <Button
          label={t('common.edit')}
          variant="secondary"
          size="small"
          onPress={openEditor}
          className="grow"
        />
      )}
      <View className="grow flex-row items-center gap-2">
        <Button
          label={t('sync.retry')}
          variant="secondary"
          size="small"
          onPress={retry.run}
          className="grow"
        />
        <IconButton icon="trash-outline" label={t('common.discard')} onPress={discard.run} />
      </View>
    </View>
  );
}
