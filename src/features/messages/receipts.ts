import type { Message, Thread } from '@/api/schema';

export function getReadSequence(thread: Thread, userId: string): number {
  return thread.readPositions.find((position) => position.userId === userId)?.readSequence ?? 0;
}

/** Recipients are the current members, except the sender and those who joined after `message`. */
export function countReaders(
  thread: Thread,
  message: Message,
): { readerCount: number; recipientCount: number } {
  const recipients = thread.readPositions.filter(
    (position) => position.userId !== message.senderId && position.joinedSequence < message.sequence,
  );
  return {
    readerCount: recipients.filter((position) => position.readSequence >= message.sequence).length,
    recipientCount: recipients.length,
  };
}
