import { randomUUID } from 'node:crypto';

import type { LocalNotification } from '@/device/notifications-types';

import { queryServerDatabase, withId, type TestOrganisation, type TestUser } from './fixtures';
import type { Phone } from './phone';

export async function createColleagues(
  organisation: TestOrganisation,
): Promise<[jana: TestUser, marek: TestUser]> {
  return [
    await organisation.createUser(),
    await organisation.createUser('coordinator', { displayName: 'Marek Hoffmann' }),
  ];
}

/** Returns the thread's id. Without `title` and with one member it is a direct thread. */
export async function createThread(creator: TestUser, members: TestUser[], title?: string): Promise<string> {
  const id = randomUUID();
  const body = { title, memberIds: members.map((member) => member.id) };
  await (await creator.getApi()).PUT('/threads/{id}', { ...withId(id), body });
  return id;
}

export async function postMessage(sender: TestUser, threadId: string, text: string): Promise<void> {
  await (await sender.getApi()).PUT('/messages/{id}', { ...withId(randomUUID()), body: { threadId, text } });
}

/** Fills an empty thread with "Message 1" to "Message `count`", ten minutes apart. */
export async function insertMessages(sender: TestUser, threadId: string, count: number): Promise<void> {
  await queryServerDatabase(
    `WITH thread AS (UPDATE threads SET last_sequence = $3 WHERE id = $1 RETURNING org_id)
     INSERT INTO messages (id, org_id, thread_id, sequence, sender_id, text, sent_at)
     SELECT gen_random_uuid(), org_id, $1, n, $2, 'Message ' || n, now() - ($3 - n) * interval '10 minutes'
     FROM thread, generate_series(1, $3) n`,
    [threadId, sender.id, count],
  );
}

export async function openMessages(phone: Phone): Promise<void> {
  await phone.tapTab(/^More/);
  await phone.tap(/^Messages/);
}

export async function openNotices(phone: Phone): Promise<void> {
  await phone.tapTab(/^More/);
  await phone.tap(/^Notices/);
}

export async function sendMessage(phone: Phone, text: string): Promise<void> {
  await phone.fill('Message', text);
  await phone.tap('Send');
  await phone.getText(text).and(phone.page.locator(':not(textarea)')).waitFor();
}

export function listShownNotifications({ page }: Phone): Promise<LocalNotification[]> {
  return page.evaluate(() => [...window.previewNotifications.shownById.values()]);
}
