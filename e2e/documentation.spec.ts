import { randomUUID } from 'node:crypto';

import { formatShortHash } from '@/features/documentation/rules/content-hash';
import { addDays } from '@/lib/dates';

import {
  drawSignature,
  finaliseEntry,
  getNotesInput,
  getSignatureCanvas,
  openClientFile,
  signVisit,
  startTimer,
  writeNotes,
} from './support/documentation';
import {
  expect,
  getTimestamp,
  getToday,
  queryServerDatabase,
  test as base,
  withId,
  type TestUser,
} from './support/fixtures';
import type { Phone } from './support/phone';

const NOTES = 'Frau Müller sagt "ja" zum Morgenplan.';

/** A caseworker's phone that shows the file of an assigned client. */
const test = base.extend<{ file: { phone: Phone; user: TestUser; clientId: string } }>({
  async file({ organisation, openPhone }, use) {
    const user = await organisation.createUser();
    const client = await organisation.createClient([user]);
    const phone = await openPhone(user);
    await openClientFile(phone);
    phone.tapCount = 0;
    await use({ phone, user, clientId: client.id });
  },
});

interface StoredVisit {
  contentHash: string;
  signatureCount: number;
  hasBookedTimes: boolean;
}

function queryVisits(clientId: string): Promise<StoredVisit[]> {
  return queryServerDatabase<StoredVisit>(
    `SELECT content_hash AS "contentHash",
            (SELECT count(*)::integer FROM signatures WHERE doc_id = entry.id AND voided_at IS NULL) AS "signatureCount",
            EXISTS (SELECT FROM time_entries WHERE doc_id = entry.id AND start_at = occurred_at AND end_at = ended_at)
              AS "hasBookedTimes"
     FROM documentation entry WHERE client_id = $1`,
    [clientId],
  );
}

test('acceptance check 2: a signed and finalised home visit shows its hash and cannot be edited', async ({
  file,
}) => {
  const { phone, clientId } = file;
  await phone.tap('New documentation');
  await writeNotes(phone, NOTES);
  await signVisit(phone);

  await finaliseEntry(phone);

  await expect(phone.getButton('Edit')).toBeDisabled();
  await phone.tap('Back');
  const [visit] = await queryVisits(clientId);
  await expect(phone.getButton(/Home visit.*Final/)).toContainText(formatShortHash(visit!.contentHash));
});

test('acceptance check 6: an empty canvas disables Confirm', async ({ file: { phone } }) => {
  await phone.tap('New documentation');
  await phone.tap(/No signature yet/);
  await phone.fill('Name', 'Selin Özdemir');
  await expect(phone.getButton('Confirm')).toBeDisabled();

  await drawSignature(phone);
  await expect(phone.getButton('Confirm')).toBeEnabled();

  await phone.tap('Clear');
  await phone.tap(getSignatureCanvas(phone));
  await expect(phone.getButton('Confirm')).toBeDisabled();
});

test('acceptance check 10: an offline draft and time entry are Pending 2, then Synced', async ({ file }) => {
  const { phone, clientId } = file;
  await phone.setOffline(true);
  await phone.tap('New documentation');
  await writeNotes(phone, NOTES);
  await phone.tap('Save draft');
  await phone.tap('Back');
  await phone.tapTab('Time');
  await phone.tap('Add time');
  await phone.pickOption('Client', /Mia Özdemir/);
  await phone.tap(/^Save .* h$/);
  await phone.tapTab('Clients');
  await expect(phone.getText('Pending 2')).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText('Synced')).toBeVisible();
  expect(await queryVisits(clientId)).toHaveLength(1);
  expect(
    await queryServerDatabase('SELECT id FROM time_entries WHERE client_id = $1', [clientId]),
  ).toHaveLength(1);
});

test('a visit is timed, written and signed offline, survives a restart, and is finalised with its time', async ({
  file,
}) => {
  const { phone, clientId } = file;
  await startTimer(phone);
  await phone.setOffline(true);
  await phone.tap('New documentation');
  await writeNotes(phone, NOTES);
  await signVisit(phone);
  await phone.tap('Finalise');
  await expect(phone.getText('Needs connection')).toBeVisible();

  await phone.restart();
  await phone.setOffline(false);
  await phone.waitForFirstSync();
  await openClientFile(phone);
  await phone.tap(/Home visit.*Draft/);
  await finaliseEntry(phone);

  await phone.tap('Back');
  const visits = await queryVisits(clientId);
  expect(visits).toEqual([{ contentHash: expect.any(String), signatureCount: 1, hasBookedTimes: true }]);
  const row = phone.getButton(/Home visit.*Final.*0:0\d h · signed/);
  await expect(row).toContainText(NOTES);
  await expect(row).toContainText(formatShortHash(visits[0]!.contentHash));
});

test('from the client file, a timed, signed and finalised visit takes at most 7 taps', async ({ file }) => {
  const { phone, clientId } = file;

  await startTimer(phone);
  await phone.tap('New documentation');
  await writeNotes(phone, NOTES);
  await phone.tap(/No signature yet/);
  await phone.tap('Mia Özdemir');
  await drawSignature(phone);
  await phone.tap('Confirm');
  await finaliseEntry(phone);

  expect(phone.tapCount).toBeLessThanOrEqual(7);
  expect(await queryVisits(clientId)).toMatchObject([{ signatureCount: 1, hasBookedTimes: true }]);
});

test('2,000 typed characters are restored after the process is killed', async ({ file: { phone } }) => {
  const text = 'Müller '.repeat(285) + 'Ende.';
  await phone.setOffline(true);
  await phone.tap('New documentation');
  await writeNotes(phone, text);
  await expect(phone.getText('Autosaved')).toBeVisible();

  await phone.restart();

  await openClientFile(phone);
  await phone.tap(/Home visit.*Draft/);
  await expect(getNotesInput(phone)).toHaveText(text);
});

test('an unassigned coordinator acknowledges a concern, and its author sees that', async ({
  file,
  organisation,
  openPhone,
}) => {
  const { phone, user, clientId } = file;
  const coordinator = await organisation.createUser('coordinator', { displayName: 'Marek Hoffmann' });
  const occurredAt = getTimestamp(addDays(getToday(), -1), '10:00');
  const concern = { childProtectionConcern: true, concernSummary: 'Mia ist abends oft allein.' };
  await (
    await user.getApi()
  ).PUT('/documentation/{id}', {
    ...withId(randomUUID()),
    body: { clientId, type: 'home_visit', occurredAt, participants: '', bodyHtml: '', ...concern },
  });
  await phone.tap('Open entry');
  await expect(phone.getText(/^Nobody has seen this yet/)).toBeVisible();

  const coordinatorPhone = await openPhone(coordinator);
  await openClientFile(coordinatorPhone);
  await coordinatorPhone.tap('Open entry');
  await coordinatorPhone.tap('Acknowledge');

  await expect(phone.getText(/^Acknowledged by Marek Hoffmann/)).toBeVisible();
});
