import type { MessageInput, Thread, ThreadInput, ThreadMembersInput, ThreadReadInput } from '@/api/schema';
import { setLocalValue } from '@/database/local-values';
import { getRecord } from '@/database/read-records';
import { buildUploadChange } from '@/features/files/mutations';
import type { PreparedFile } from '@/features/files/prepare-file';
import type { Session } from '@/session/session';
import { discardUnsentRecord, saveChanges } from '@/sync/save';
import type { Change } from '@/sync/types';

import { getReadSequence } from './receipts';

/** A thread as it is before the server knows it. Without `title` it is a direct thread. */
export function buildNewThread(session: Session, id: string, colleagueIds: string[], title?: string): Thread {
  const memberIds = [session.userId, ...colleagueIds];
  return {
    id,
    kind: title ? 'group' : 'direct',
    title,
    memberIds,
    readPositions: memberIds.map((userId) => ({ userId, joinedSequence: 0, readSequence: 0 })),
    lastMessageAt: session.device.getNow().toISOString(),
    revision: 0,
  };
}

function buildPutThreadChange(thread: Thread): Change {
  const body: ThreadInput = { memberIds: thread.memberIds, title: thread.title, revision: thread.revision };
  return {
    entity: 'thread',
    id: thread.id,
    record: thread,
    request: { method: 'PUT', path: `/threads/${thread.id}`, body },
    // The user sees only the server's version of a rejected thread, so this change supersedes it.
    replacesRejected: true,
  };
}

/** Returns the group's id. */
export async function createGroup(session: Session, title: string, colleagueIds: string[]): Promise<string> {
  const id = session.device.generateId();
  await saveChanges(session, [buildPutThreadChange(buildNewThread(session, id, colleagueIds, title))]);
  return id;
}

export function renameGroup(session: Session, group: Thread, title: string): Promise<void> {
  return saveChanges(session, [buildPutThreadChange({ ...group, title })]);
}

export function addGroupMembers(session: Session, group: Thread, userIds: string[]): Promise<void> {
  const body: ThreadMembersInput = { memberIds: userIds };
  return saveChanges(session, [
    {
      entity: 'thread',
      id: group.id,
      record: { ...group, memberIds: [...group.memberIds, ...userIds] },
      request: { method: 'POST', path: `/threads/${group.id}/add-members`, body },
    },
  ]);
}

export async function leaveGroup(session: Session, groupId: string): Promise<void> {
  await saveChanges(session, [
    {
      entity: 'thread',
      id: groupId,
      record: null,
      request: { method: 'DELETE', path: `/threads/${groupId}/membership` },
      // Otherwise leaving would wait behind a rejected change of the group.
      replacesRejected: true,
    },
  ]);
  await saveDraft(session, groupId, '');
}

/** Does nothing if the user has already read up to `sequence`. */
export async function markThreadRead(session: Session, threadId: string, sequence: number): Promise<void> {
  const thread = await getRecord(session.database, 'thread', threadId);
  if (!thread || getReadSequence(thread, session.userId) >= sequence) return;
  const readPositions = thread.readPositions.map((position) =>
    position.userId === session.userId ? { ...position, readSequence: sequence } : position,
  );
  const body: ThreadReadInput = { sequence };
  await saveChanges(session, [
    {
      entity: 'thread',
      id: threadId,
      record: { ...thread, readPositions },
      request: { method: 'POST', path: `/threads/${threadId}/read`, body },
    },
  ]);
}

/** Also creates a direct thread that does not exist yet. */
export async function sendMessage(
  session: Session,
  thread: Thread,
  text: string,
  files: PreparedFile[] = [],
): Promise<void> {
  const id = session.device.generateId();
  const body = { threadId: thread.id, text, fileIds: files.map((file) => file.id) } satisfies MessageInput;
  const sentAt = session.device.getNow().toISOString();
  const isThreadUnsent = thread.revision === 0;
  const isThreadMissing = isThreadUnsent && !(await getRecord(session.database, 'thread', thread.id));
  await saveChanges(session, [
    ...(isThreadMissing ? [buildPutThreadChange(thread)] : []),
    {
      entity: 'message',
      id,
      record: { ...body, id, sequence: 0, senderId: session.userId, sentAt, readBy: [] },
      request: { method: 'PUT', path: `/messages/${id}`, body },
      // A rejected rename of an existing group must not hold back its messages.
      dependsOn: isThreadUnsent ? [thread.id] : [],
    },
    ...files.map((file) => buildUploadChange(session, file, { threadId: thread.id, messageId: id })),
  ]);
}

export async function discardMessage(
  session: Session,
  message: { id: string; fileIds: string[] },
): Promise<void> {
  for (const id of [...message.fileIds, message.id]) await discardUnsentRecord(session, id);
}

export function getDraftKey(threadId: string): string {
  return `message_draft.${threadId}`;
}

export function saveDraft(session: Session, threadId: string, text: string): Promise<void> {
  return session.database.runTransaction((transaction) =>
    setLocalValue(transaction, getDraftKey(threadId), text || null),
  );
}
