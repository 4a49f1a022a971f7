import type { AlertKind } from '@/api/schema';
import { markThreadRead } from '@/features/messages/mutations';
import { createI18n } from '@/i18n/i18n';
import { en } from '@/i18n/texts/notifications';
import { buildClient, TEST_USER_ID } from '@/testing/builders';
import {
  buildAlert,
  buildMessage,
  buildNotice,
  buildThread,
  TEST_COLLEAGUE,
  TEST_THREAD_ID,
} from '@/testing/messages-builders';
import {
  createTestSession,
  storeTestRecords,
  type RecordSet,
  type TestSession,
} from '@/testing/test-session';

import { raiseNotifications, type AppVisibility } from './raise-notifications';

const { t } = createI18n('en');

async function simulatePull(
  session: TestSession,
  records: RecordSet,
  visibility: AppVisibility = { isActive: true },
) {
  await storeTestRecords(session, records);
  await raiseNotifications(session, t, visibility);
}

/** A session after its first pull. */
async function createSession(records: RecordSet = {}): Promise<TestSession> {
  const session = await createTestSession();
  await simulatePull(session, {
    user: [TEST_COLLEAGUE],
    client: [buildClient()],
    thread: [buildThread()],
    ...records,
  });
  return session;
}

function listShown(session: TestSession) {
  return [...session.device.notifications.shownById.values()];
}

describe('raiseNotifications', () => {
  it('puts no name and no text of a record into a title, body or data', async () => {
    const session = await createSession({
      thread: [buildThread({ kind: 'group', title: 'Family Özdemir' })],
    });
    const alertKinds = Object.keys(en.notifications.alerts) as AlertKind[];

    await simulatePull(session, {
      message: [buildMessage({ text: 'Mia Özdemir has a bruise' })],
      notice: [buildNotice({ title: 'Conference for Mia', body: 'The Özdemir family attends' })],
      alert: alertKinds.map((kind) => buildAlert({ kind })),
    });

    expect(listShown(session)).toHaveLength(alertKinds.length + 2);
    expect(JSON.stringify(listShown(session))).not.toMatch(
      /Mia|Özdemir|Marek|Hoffmann|bruise|Conference|attends/,
    );
  });

  it('announces nothing that the first sync brings', async () => {
    const session = await createSession({ message: [buildMessage()], notice: [buildNotice()] });

    expect(listShown(session)).toEqual([]);
  });

  it('announces a message only once', async () => {
    const session = await createSession();
    const show = jest.spyOn(session.device.notifications, 'show');
    await storeTestRecords(session, { message: [buildMessage()] });

    await Promise.all([simulatePull(session, {}), simulatePull(session, {})]);

    expect(show).toHaveBeenCalledTimes(1);
  });

  it('announces a further message of the same thread', async () => {
    const session = await createSession({ message: [buildMessage({ sequence: 1 })] });

    await simulatePull(session, { message: [buildMessage({ sequence: 2 })] });

    expect(listShown(session)).toMatchObject([{ title: 'New message', data: { recordId: TEST_THREAD_ID } }]);
  });

  it('announces neither the user’s own message nor their own notice', async () => {
    const session = await createSession();

    await simulatePull(session, {
      message: [buildMessage({ senderId: TEST_USER_ID })],
      notice: [buildNotice({ authorId: TEST_USER_ID, readBy: [TEST_USER_ID] })],
    });

    expect(listShown(session)).toEqual([]);
  });

  it('announces no message of the open thread', async () => {
    const session = await createSession();

    await simulatePull(
      session,
      { message: [buildMessage()] },
      { isActive: true, openThreadId: TEST_THREAD_ID },
    );

    expect(listShown(session)).toEqual([]);
  });

  it('dismisses the notification of a read thread and leaves a reminder', async () => {
    const session = await createSession();
    const reminder = { id: 'reminder', title: 'Timer still running' };
    await session.device.notifications.show(reminder);
    await simulatePull(session, { message: [buildMessage()] });

    await markThreadRead(session, TEST_THREAD_ID, 1);
    await simulatePull(session, {});

    expect(listShown(session)).toEqual([reminder]);
  });

  it('shows nothing while the permission is denied', async () => {
    const session = await createSession();
    session.device.notifications.setPermission('denied');

    await simulatePull(session, { message: [buildMessage()] });

    expect(listShown(session)).toEqual([]);
  });

  it('asks for permission once, and only when there is something to announce', async () => {
    const session = await createSession();
    const request = jest
      .spyOn(session.device.notifications, 'requestPermission')
      .mockResolvedValue('undetermined');
    await simulatePull(session, {});
    expect(request).not.toHaveBeenCalled();

    await simulatePull(session, { message: [buildMessage({ sequence: 1 })] });
    await simulatePull(session, { message: [buildMessage({ sequence: 2 })] });

    expect(request).toHaveBeenCalledTimes(1);
  });
});
