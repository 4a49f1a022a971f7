import { expect, test } from './support/fixtures';
import {
  createColleagues,
  createThread,
  listShownNotifications,
  openMessages,
  openNotices,
  postMessage,
  sendMessage,
} from './support/messages';

/** The limit that the product promises. */
const DELIVERY_TIMEOUT_MS = 3_000;

test('acceptance check 11: a message arrives within 3 s, and its notification names no client', async ({
  organisation,
  openPhone,
}) => {
  const [jana, marek] = await createColleagues(organisation);
  await organisation.createClient([jana]);
  const threadId = await createThread(jana, [marek]);
  const [sender, recipient] = await Promise.all([openPhone(jana), openPhone(marek)]);
  await Promise.all([openMessages(sender), openMessages(recipient)]);
  await sender.tap(/Marek Hoffmann/);

  await sendMessage(sender, 'Mia Özdemir is ill today');

  await expect(recipient.getText('Mia Özdemir is ill today')).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
  await expect
    .poll(() => listShownNotifications(recipient))
    .toEqual([
      {
        id: `thread.${threadId}`,
        title: 'New message',
        body: 'Open Fallbuch to see more.',
        data: { entity: 'thread', recordId: threadId },
      },
    ]);

  await recipient.tap(/Jana Weber/);
  await expect(sender.getText(/ · Read$/)).toBeVisible();
  await sendMessage(sender, 'I will visit tomorrow');
  await expect(recipient.getText('I will visit tomorrow')).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
  await expect(sender.getText(/ · Read$/)).toHaveCount(2);
  expect(await listShownNotifications(recipient)).toEqual([]);
});

test('two users who start their conversation offline share one thread', async ({
  organisation,
  openPhone,
}) => {
  const [jana, marek] = await createColleagues(organisation);
  const [first, second] = await Promise.all([openPhone(jana), openPhone(marek)]);
  for (const [phone, colleague, text] of [
    [first, /Marek Hoffmann/, 'Offline from Jana'],
    [second, /Jana Weber/, 'Offline from Marek'],
  ] as const) {
    await phone.setOffline(true);
    await openMessages(phone);
    await phone.tap('New message');
    await phone.tap(colleague);
    await sendMessage(phone, text);
    await expect(phone.getText(/ · Sending$/)).toBeVisible();
  }

  await Promise.all([first.setOffline(false), second.setOffline(false)]);

  await expect(first.getText('Offline from Marek')).toBeVisible();
  await expect(second.getText('Offline from Jana')).toBeVisible();
  const threads = await (await jana.getApi()).GET('/threads');
  expect(threads.data?.items).toHaveLength(1);
});

test('a user creates a group, writes in it and leaves it', async ({ organisation, openPhone }) => {
  const [jana, marek] = await createColleagues(organisation);
  const phone = await openPhone(jana);
  await openMessages(phone);

  await phone.tap('New message');
  await phone.tap(/New group/);
  await phone.fill('Group name', 'Team North');
  await phone.tap(/Marek Hoffmann/);
  await phone.tap('Create group');
  await sendMessage(phone, 'Goodbye');
  await phone.tap('Group details');
  await phone.tap('Leave group');
  await phone.tap(phone.page.getByRole('dialog').getByRole('button', { name: 'Leave group' }));

  await expect(phone.getText('Write to a colleague or start a group.')).toBeVisible();
  await expect
    .poll(async () => (await (await marek.getApi()).GET('/threads')).data?.items)
    .toMatchObject([{ title: 'Team North', memberIds: [marek.id] }]);
});

test('a tap on a notification opens its thread from a cold start', async ({ organisation, openPhone }) => {
  const [jana, marek] = await createColleagues(organisation);
  const recordId = await createThread(marek, [jana]);
  await postMessage(marek, recordId, 'Please call me');
  const phone = await openPhone(jana);

  await phone.page.evaluate((target) => localStorage.setItem('preview.launchTap', JSON.stringify(target)), {
    entity: 'thread',
    recordId,
  });
  await phone.restart();

  await expect(phone.getText('Please call me')).toBeVisible();
  await expect(phone.getButton('Send')).toBeVisible();
});

test('a coordinator posts a notice and sees who has read it', async ({ organisation, openPhone }) => {
  const [jana, marek] = await createColleagues(organisation);
  const [caseworker, coordinator] = await Promise.all([openPhone(jana), openPhone(marek)]);
  await Promise.all([openNotices(caseworker), openNotices(coordinator)]);

  await coordinator.tap('New notice');
  await coordinator.fill('Title', 'Team day');
  await coordinator.fill('Text', 'Friday at nine.');
  await coordinator.tap('Post');
  await coordinator.tap(/Team day/);
  await expect(coordinator.getText('Read by 0 of 1')).toBeVisible();
  await caseworker.tap(/Team day/);

  await expect(coordinator.getText('Read by 1 of 1')).toBeVisible();
});
