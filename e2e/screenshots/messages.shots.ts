import { expect, test, withId } from '../support/fixtures';
import {
  createColleagues,
  createThread,
  insertMessages,
  openMessages,
  openNotices,
  postMessage,
  sendMessage,
} from '../support/messages';
import { captureScreen, getEmptyLogin, getSeedLogin } from '../support/screenshots';

const LARGE_SYNC_TIMEOUT_MS = 120_000;

test('threads', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await openMessages(phone);
  await captureScreen(phone, 'messages-list');
  // Offline, reading leaves the shared seed unread.
  await phone.setOffline(true);
  await phone.tap(/Team Nord/);
  await sendMessage(phone, 'Danke! Ist der Tank noch voll?');
  await captureScreen(phone, 'messages-thread-offline');
  await phone.tap('Group details');
  await captureScreen(phone, 'messages-group-details');
  await phone.tap('Rename group');
  await captureScreen(phone, 'messages-group-rename');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap(/Sommerfest/);
  await phone.tap('Group details');
  await phone.tap('Add');
  await phone.tap(/Marek Hoffmann/);
  await captureScreen(phone, 'messages-add-members');
});

test('empty', async ({ openPhone }) => {
  const phone = await openPhone(getEmptyLogin('marek'));
  await openMessages(phone);
  await captureScreen(phone, 'messages-empty');
  await phone.tap('New message');
  await captureScreen(phone, 'messages-new');
  await phone.tap(/Jana Weber/);
  await captureScreen(phone, 'messages-thread-empty');
  await phone.tap('Back');
  await phone.tap('New message');
  await phone.tap(/New group/);
  await phone.tap(/Aylin Demir/);
  await phone.tap('Create group');
  await captureScreen(phone, 'messages-new-group');
  await phone.tap('Close');
  await phone.tap('Discard');
  await phone.tap('Back');
  await phone.tap(/^Notices/);
  await captureScreen(phone, 'notices-empty');
});

test('attachment and refusal', async ({ organisation, openPhone }) => {
  const [jana, marek] = await createColleagues(organisation);
  const threadId = await createThread(marek, [jana]);
  await postMessage(marek, threadId, 'Schickst du mir den Plan für die Rufbereitschaft?');
  const phone = await openPhone(jana);
  await openMessages(phone);
  await phone.tap(/Marek Hoffmann/);
  await phone.tap('Attach a file');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tap(/document/i);
  await (
    await fileChooser
  ).setFiles({
    name: 'Rufbereitschaft.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
  });
  await phone.fill(
    'Message',
    'Hier ist der Plan für Februar. Die zweite Woche ist noch offen, da fehlt jemand.',
  );
  await expect(phone.getText('Rufbereitschaft.pdf')).toBeVisible();
  await captureScreen(phone, 'messages-composer');
  await phone.tap('Send');
  await expect(phone.getText(/ · Sent$/)).toBeVisible();
  await captureScreen(phone, 'messages-thread');

  await phone.setOffline(true);
  await sendMessage(phone, 'Bist du morgen im Büro?');
  await organisation.platform.PUT('/admin/users/{id}', {
    ...withId(marek.id),
    body: { username: marek.username, displayName: marek.displayName, role: 'coordinator', active: false },
  });
  await phone.setOffline(false);
  await expect(phone.getText(/ · Not sent$/)).toBeVisible();
  await captureScreen(phone, 'messages-thread-rejected');
});

test('thread of 10,000 messages', async ({ organisation, openPhone }) => {
  const [jana, marek] = await createColleagues(organisation);
  const threadId = await createThread(marek, [jana], 'Team Nord');
  await insertMessages(marek, threadId, 10_000);
  await (await jana.getApi()).POST('/threads/{id}/read', { ...withId(threadId), body: { sequence: 9_920 } });
  const phone = await openPhone();
  await phone.submitSignIn(jana.organisationCode, jana.username);
  await expect(phone.getText('Synced')).toBeVisible({ timeout: LARGE_SYNC_TIMEOUT_MS });
  await openMessages(phone);
  await expect(phone.getText('Marek: Message 10000')).toBeVisible();
  await phone.tap(/Team Nord/);
  await expect(phone.getText('Unread')).toBeInViewport();
  await captureScreen(phone, 'messages-thread-long');
});

test('notices', async ({ openPhone }) => {
  const caseworker = await openPhone(getSeedLogin('jana'));
  await openNotices(caseworker);
  await captureScreen(caseworker, 'notices-list');

  const coordinator = await openPhone(getSeedLogin('marek'));
  await openNotices(coordinator);
  await coordinator.tap(/Fortbildung/);
  await captureScreen(coordinator, 'notices-detail');
  await coordinator.tap(/Read by/);
  await captureScreen(coordinator, 'notices-readers');
  await coordinator.tap('Close');
  await coordinator.tap(/Edit/);
  await captureScreen(coordinator, 'notices-editor');
});
