import { getDay, type Day } from '@/lib/dates';

import type { ThreadMessage } from './read-messages';

export interface MessageRow {
  message: ThreadMessage;
  /** Set for the first message of a day. */
  startsDay?: Day;
  isFirstUnread: boolean;
  /** The message before it has another sender, or a separator lies between them. */
  startsRun: boolean;
}

interface RowOptions {
  timeZone: string;
  firstUnreadId: string | undefined;
  /** The oldest loaded message then gets no day separator, since its day may have begun earlier. */
  hasOlderMessages: boolean;
}

/** `messages` are newest first. The list calls this only for the rows that it renders. */
export function getMessageRow(messages: ThreadMessage[], index: number, options: RowOptions): MessageRow {
  const message = messages[index]!;
  const previous = messages[index + 1];
  const day = getDay(message.sentAt, options.timeZone);
  const startsDay = previous ? getDay(previous.sentAt, options.timeZone) !== day : !options.hasOlderMessages;
  const isFirstUnread = message.id === options.firstUnreadId;
  return {
    message,
    startsDay: startsDay ? day : undefined,
    isFirstUnread,
    startsRun: startsDay || isFirstUnread || previous?.senderId !== message.senderId,
  };
}

/** What was unread when the thread opened. Messages that arrive later do not move the marker. */
export interface UnreadRange {
  readSequence: number;
  lastUnreadSequence: number;
}

/** The index of the oldest unread message from a colleague. It is -1 if there is none or it is not loaded yet. */
export function findFirstUnreadIndex(messages: ThreadMessage[], range: UnreadRange, userId: string): number {
  const oldestSequence = messages.at(-1)?.sequence ?? 0;
  if (oldestSequence > range.readSequence + 1) return -1;
  return messages.findLastIndex(
    ({ senderId, sequence }) =>
      senderId !== userId && sequence > range.readSequence && sequence <= range.lastUnreadSequence,
  );
}
