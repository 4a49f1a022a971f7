import type { Message } from '@/api/schema';
import type { Queryable } from '@/database/database';
import { parseRecordRow, type Cached, type RecordRow } from '@/database/read-records';
import type { Rejection } from '@/sync/types';

/** An unsent message has the sequence 0 until the server numbers it. */
export type ThreadMessage = Message & { isUnsent: boolean; rejection: Rejection | null };

export interface ThreadSummary {
  thread: Cached<'thread'>;
  lastMessage: Message | null;
  unreadCount: number;
  /** 0 without unread messages. */
  lastUnreadSequence: number;
  hasRejectedMessage: boolean;
}

// The index messages_by_sequence applies only to exactly these expressions.
const SENT_MESSAGES = "server_records INDEXED BY messages_by_sequence WHERE entity = 'message'";
const SEQUENCE = "json_extract(data, '$.sequence')";
/** Takes the user's id as ?1. */
const UNREAD_MESSAGES = `${SENT_MESSAGES} AND thread_id = thread.id AND user_id <> ?1 AND ${SEQUENCE} > (
  SELECT json_extract(value, '$.readSequence') FROM json_each(thread.data, '$.readPositions')
  WHERE json_extract(value, '$.userId') = ?1)`;
const UNSENT_MESSAGES = "outbox WHERE entity = 'message'";

type SummaryRow = RecordRow & {
  lastMessage: string | null;
  unreadCount: number;
  lastUnreadSequence: number | null;
  hasRejectedMessage: number;
};

/** The threads by their last message, newest first. Only unread messages are scanned. */
export async function listThreadSummaries(source: Queryable, userId: string): Promise<ThreadSummary[]> {
  const rows = await source.query<SummaryRow>(
    `SELECT data, is_pending,
       coalesce(
         (SELECT data FROM ${UNSENT_MESSAGES} AND thread_id = thread.id ORDER BY sequence DESC LIMIT 1),
         (SELECT data FROM ${SENT_MESSAGES} AND thread_id = thread.id ORDER BY ${SEQUENCE} DESC LIMIT 1)
       ) AS lastMessage,
       (SELECT count(*) FROM ${UNREAD_MESSAGES}) AS unreadCount,
       (SELECT max(${SEQUENCE}) FROM ${UNREAD_MESSAGES}) AS lastUnreadSequence,
       EXISTS (SELECT 1 FROM ${UNSENT_MESSAGES} AND thread_id = thread.id AND rejection IS NOT NULL)
         AS hasRejectedMessage
     FROM records thread WHERE entity = 'thread'`,
    [userId],
  );
  return rows
    .map((row) => ({
      thread: parseRecordRow<'thread'>(row),
      lastMessage: JSON.parse(row.lastMessage ?? 'null'),
      unreadCount: row.unreadCount,
      lastUnreadSequence: row.lastUnreadSequence ?? 0,
      hasRejectedMessage: Boolean(row.hasRejectedMessage),
    }))
    .sort((a, b) => Date.parse(getLastActivity(b)) - Date.parse(getLastActivity(a)));
}

export function getLastActivity({ thread, lastMessage }: ThreadSummary): string {
  return lastMessage?.sentAt ?? thread.lastMessageAt;
}

type MessageRow = { data: string; rejection: string | null; isUnsent: number };

/**
 * Up to `limit` sent messages below `beforeSequence`, newest first. The first page, for which
 * `beforeSequence` is null, starts with the unsent ones. One statement reads both, so a message
 * that is acknowledged meanwhile appears exactly once.
 */
export async function listMessagePage(
  source: Queryable,
  threadId: string,
  beforeSequence: number | null,
  limit: number,
): Promise<ThreadMessage[]> {
  const rows = await source.query<MessageRow>(
    `SELECT data, rejection, 1 AS isUnsent, sequence AS position FROM ${UNSENT_MESSAGES}
       AND thread_id = ?1 AND ?2 IS NULL
       AND NOT EXISTS (SELECT 1 FROM server_records WHERE id = outbox.id)
     UNION ALL
     SELECT * FROM (
       SELECT data, NULL, 0, ${SEQUENCE} FROM ${SENT_MESSAGES} AND thread_id = ?1 AND ${SEQUENCE} < coalesce(?2, ?3)
       ORDER BY ${SEQUENCE} DESC LIMIT ?4
     )
     ORDER BY isUnsent DESC, position DESC`,
    [threadId, beforeSequence, Number.MAX_SAFE_INTEGER, limit],
  );
  return rows.map((row) => ({
    ...JSON.parse(row.data),
    isUnsent: Boolean(row.isUnsent),
    rejection: JSON.parse(row.rejection ?? 'null'),
  }));
}
