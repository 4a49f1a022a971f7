import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread } from '@/api/schema';
import { LinkButton } from '@/components/button';
import { joinClasses } from '@/components/class-names';
import { useConfirm } from '@/components/confirm';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { AttachmentPreview } from '@/features/files/attachment-list';
import { getErrorText } from '@/i18n/error-text';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useSession } from '@/session/session-context';
import { retryRejectedRecord } from '@/sync/save';

import { discardMessage } from './mutations';
import type { ThreadMessage } from './read-messages';
import { countReaders } from './receipts';

const bubbleStyles = {
  received: {
    className: 'rounded-bl-md border-border bg-surface',
    textColor: 'foreground',
    statusColor: 'foreground-muted',
  },
  own: {
    className: 'rounded-br-md border-primary bg-primary',
    textColor: 'on-primary',
    statusColor: 'primary-soft',
  },
  rejected: {
    className: 'rounded-br-md border-danger bg-danger-soft',
    textColor: 'foreground',
    statusColor: 'danger',
  },
} as const;

export function getDeliveryText(t: TFunction, thread: Thread, message: ThreadMessage): string {
  if (message.rejection) return t('messages.notSent');
  if (message.isUnsent) return t('messages.sending');
  const { readerCount, recipientCount } = countReaders(thread, message);
  if (readerCount === 0) return t('messages.sent');
  return readerCount === recipientCount
    ? t('messages.read')
    : t('messages.readBySome', { readerCount, recipientCount });
}

interface MessageBubbleProps {
  message: ThreadMessage;
  /** Set for the user's own messages. */
  deliveryText?: string;
  senderName?: string;
}

export function MessageBubble({ message, deliveryText, senderName }: MessageBubbleProps) {
  const { formatTime } = useFormat();
  const isOwn = deliveryText !== undefined;
  const bubbleStyle = bubbleStyles[message.rejection ? 'rejected' : isOwn ? 'own' : 'received'];
  const hasFiles = message.fileIds.length > 0;
  return (
    <View className={isOwn ? 'items-end' : 'items-start'}>
      <View
        className={joinClasses(
          'gap-0.5 rounded-[18px] border px-3 pb-1.5 pt-2',
          hasFiles ? 'w-[90%]' : 'max-w-[82%]',
          bubbleStyle.className,
        )}
      >
        {!!senderName && (
          <Text variant="caption" weight="bold" color="violet">
            {senderName}
          </Text>
        )}
        {hasFiles && (
          <View className="-mx-1 gap-1.5 py-0.5">
            {message.fileIds.map((fileId) => (
              <AttachmentPreview key={fileId} fileId={fileId} />
            ))}
          </View>
        )}
        {!!message.text && (
          <Text color={bubbleStyle.textColor} selectable>
            {message.text}
          </Text>
        )}
        <Text variant="small" color={bubbleStyle.statusColor} isTabular className="self-end">
          {joinParts(formatTime(message.sentAt), deliveryText)}
        </Text>
      </View>
      {message.rejection && <RejectionActions message={message} />}
    </View>
  );
}

function RejectionActions({ message }: { message: ThreadMessage }) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const retry = useAction(() => retryRejectedRecord(session, message.id));
  const discard = useAction(async () => {
    const question = {
      title: t('messages.discardTitle'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (await confirm(question)) await discardMessage(session, message);
  });
  return (
    <View className="max-w-[85%] items-end gap-2 pb-3 pt-1">
      <Text role="alert" variant="caption" color="danger" className="text-right">
        {getErrorText(t, message.rejection)}
      </Text>
      <View className="flex-row flex-wrap justify-end gap-5">
        <LinkButton label={t('common.discard')} color="danger" onPress={discard.run} />
        <LinkButton label={t('common.tryAgain')} onPress={retry.run} />
      </View>
    </View>
  );
}
