import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { rootDirectory, workDirectory } from '../dev/scripts/backend';
import { expect, test } from './support/fixtures';
import { createColleagues, createThread, openMessages, postMessage } from './support/messages';
import type { Phone } from './support/phone';

let standIn: ChildProcess;
let standInUrl: string;

test.beforeAll(async () => {
  const binary = path.join(workDirectory, 'socket-stand-in');
  execFileSync('go', ['build', '-o', binary, '.'], { cwd: path.join(rootDirectory, 'dev/socket-stand-in') });
  standIn = spawn(binary);
  standInUrl = String(await once(standIn.stdout!, 'data')).trim();
});

test.afterAll(() => standIn.kill());

/** Sends the phone's later sockets to the stand-in, so that the server's own events no longer reach it. */
function redirectSockets({ page }: Phone): Promise<void> {
  return page.evaluate((host) => {
    window.WebSocket = class extends WebSocket {
      constructor(url: string | URL) {
        super(Object.assign(new URL(url), { host }));
      }
    };
  }, new URL(standInUrl).host);
}

test('the app pulls on a socket event, and again after a dropped socket reconnects', async ({
  organisation,
  openPhone,
}) => {
  const [jana, marek] = await createColleagues(organisation);
  const threadId = await createThread(marek, [jana]);
  const phone = await openPhone();
  const socketUrls: string[] = [];
  phone.page.on('websocket', (socket) => socketUrls.push(socket.url()));
  await redirectSockets(phone);
  await phone.submitSignIn(jana.organisationCode, jana.username);
  await phone.waitForFirstSync();
  await openMessages(phone);

  await postMessage(marek, threadId, 'Announced by an event');
  const event = { type: 'message.new', entity: 'message' };
  await fetch(`${standInUrl}/events`, { method: 'POST', body: JSON.stringify(event) });
  await expect(phone.getText('Announced by an event')).toBeVisible();

  await postMessage(marek, threadId, 'Sent while disconnected');
  await fetch(`${standInUrl}/drop`, { method: 'POST' });
  await expect(phone.getText('Sent while disconnected')).toBeVisible();
  await expect.poll(() => socketUrls).toHaveLength(2);
});
