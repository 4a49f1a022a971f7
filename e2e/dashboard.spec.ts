import { randomUUID } from 'node:crypto';

import { addDays } from '@/lib/dates';

import { finaliseEntry, signVisit, writeNotes } from './support/documentation';
import { expect, getTimestamp, getToday, queryServerDatabase, test, withId } from './support/fixtures';
import { bookTime, planVisit } from './support/time';

test('from the next appointment, a timed, signed and finalised visit takes at most 7 taps', async ({
  organisation,
  openPhone,
}) => {
  const user = await organisation.createUser();
  const assignmentId = await planVisit(user, await organisation.createClient([user]), -5);
  const phone = await openPhone(user);

  await phone.tap('Start timer');
  await expect(phone.getButton('Stop')).toBeVisible();
  await phone.tap('Document');
  await writeNotes(phone, 'Der Morgenplan hängt am Kühlschrank.');
  await signVisit(phone);
  await expect(phone.getButton(/^Selin Özdemir/)).toBeVisible();
  await finaliseEntry(phone);

  expect(phone.tapCount).toBeLessThanOrEqual(7);
  const sql = `SELECT assignments.status AS assignment_status, documentation.status, entry.end_at = ended_at AS has_signed_end
    FROM assignments JOIN time_entries entry ON entry.assignment_id = assignments.id
    JOIN documentation ON documentation.id = entry.doc_id WHERE assignments.id = $1 ORDER BY entry.end_at DESC LIMIT 1`;
  expect(await queryServerDatabase(sql, [assignmentId])).toEqual([
    { assignment_status: 'done', status: 'final', has_signed_end: true },
  ]);
});

test('an undocumented visit needs attention until it has a draft', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  await bookTime(user, await organisation.createClient([user]), addDays(getToday(), -1), '09:00', '10:00');
  const phone = await openPhone(user);
  await phone.setOffline(true);

  await phone.tap(/1 visit not documented/);
  await writeNotes(phone, 'Hausaufgaben begleitet.');
  await phone.tap('Save draft');

  await expect(phone.getButton(/1 draft not finalised.*Yesterday, 09:00/)).toBeVisible();
  await expect(phone.getText('1 visit not documented')).toBeHidden();
});

test("a concern appears live on a coordinator's dashboard", async ({ organisation, openPhone }) => {
  const author = await organisation.createUser();
  const client = await organisation.createClient([author]);
  const phone = await openPhone(await organisation.createUser('coordinator'));
  const concern = { childProtectionConcern: true, concernSummary: 'Allein zu Hause angetroffen.' };
  const visit = {
    type: 'home_visit',
    occurredAt: getTimestamp(getToday(), '00:00'),
    participants: '',
    bodyHtml: '',
  } as const;

  await (
    await author.getApi()
  ).PUT('/documentation/{id}', {
    ...withId(randomUUID()),
    body: { ...visit, ...concern, clientId: client.id },
  });

  await phone.tap(/1 child protection concern.*Mia Özdemir/);
  await expect(phone.getText(concern.concernSummary)).toBeVisible();
});
