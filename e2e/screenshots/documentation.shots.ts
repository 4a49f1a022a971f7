import { randomUUID } from 'node:crypto';

import {
  drawSignature,
  finaliseEntry,
  getNotesInput,
  openClientFile,
  startTimer,
  writeNotes,
} from '../support/documentation';
import { expect, getTimestamp, getToday, test, withId } from '../support/fixtures';
import { captureScreen, getSeedLogin } from '../support/screenshots';

test('history and entries', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await openClientFile(phone);
  await expect(phone.getButton(/Draft/)).toBeVisible();
  await captureScreen(phone, 'documentation-history');

  await phone.tap(/Draft/);
  await expect(getNotesInput(phone)).toBeVisible();
  await captureScreen(phone, 'documentation-editor');
  await phone.getButton('Delete draft').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'documentation-editor-options');
  await phone.tap('Close');

  await phone.tap(/Home visit.*Final/);
  await expect(phone.getText('Final and unchanged')).toBeVisible();
  await captureScreen(phone, 'documentation-final');
  await phone.tap(/Final and unchanged/);
  await captureScreen(phone, 'documentation-hash');
  await phone.tap('Close');
  await phone.tap('Back');

  await phone.tap('Search and filter');
  const search = phone.page.getByRole('searchbox', { name: 'Search the history' });
  await search.fill('Urlaub');
  await captureScreen(phone, 'documentation-history-no-results');
  await search.fill('schweigepflicht');
  await captureScreen(phone, 'documentation-history-search');
  await phone.tap(/Version 2/);
  await phone.getButton(/Version 1/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'documentation-versions');
  await phone.tap(/Version 1/);
  await captureScreen(phone, 'documentation-superseded');
});

test('coordinator', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('marek'));
  await openClientFile(phone, 'Noah Schäfer');
  await expect(phone.getButton(/Home visit/).nth(1)).toBeVisible();
  await captureScreen(phone, 'documentation-history-concern');
  await phone.tap('Open entry');
  await captureScreen(phone, 'documentation-concern');
  await phone.tap('Back');
  await phone.tap('Back');

  await openClientFile(phone, 'Amir Nasser');
  await phone.tap(/Confidential/);
  await captureScreen(phone, 'documentation-confidential');
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.setOffline(true);
  await openClientFile(phone, 'Finn Richter');
  await captureScreen(phone, 'documentation-history-offline');
});

test('a visit from start to correction', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const client = await organisation.createClient([user]);
  const contact = { clientId: client.id, name: 'Selin Özdemir', relation: 'Mutter' };
  await (await user.getApi()).PUT('/contacts/{id}', { ...withId(randomUUID()), body: contact });
  const phone = await openPhone(user);
  await openClientFile(phone);
  await captureScreen(phone, 'documentation-history-empty');

  await startTimer(phone);
  await phone.tap('New documentation');
  await expect(getNotesInput(phone)).toBeVisible();
  await captureScreen(phone, 'documentation-editor-new');
  await phone.tap(/^Participants:/);
  await phone.tap('Selin Özdemir');
  await captureScreen(phone, 'documentation-participants');
  await phone.tap('Done');
  await phone.tap('Start from an outline');
  await getNotesInput(phone).locator('p').first().click();
  await writeNotes(phone, 'Mia kommt seit den Ferien jeden Tag pünktlich zur Schule.');
  await captureScreen(phone, 'documentation-editor-outline');

  await phone.tap(/No signature yet/);
  await captureScreen(phone, 'documentation-pad-empty');
  await phone.tap('Selin Özdemir');
  await drawSignature(phone, 90);
  await captureScreen(phone, 'documentation-pad');
  await phone.tap(phone.page.getByRole('switch', { name: 'Also confirm the written notes' }));
  await drawSignature(phone, 90);
  await captureScreen(phone, 'documentation-pad-content');
  await phone.tap('Confirm');
  await captureScreen(phone, 'documentation-editor-collapsed');

  await phone.tap(/Show notes/);
  await phone.tap('Edit the signed notes');
  await captureScreen(phone, 'documentation-void-question');
  await phone.tap('Cancel');
  await phone.tap(/From the timer/);
  await captureScreen(phone, 'documentation-times');
  await phone.tap('Close');
  await phone.tap(/Report a child protection concern/);
  await phone.fill('What worries you?', 'Mia berichtet, abends oft allein zu sein.');
  await captureScreen(phone, 'documentation-concern-form');
  await phone.tap('Alert coordinators');
  await phone.getText(/^Nobody has seen this yet/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'documentation-editor-concern');

  await finaliseEntry(phone);
  await phone.tap('Create correction');
  await phone.fill('Reason for the correction', 'Eine Vereinbarung fehlte.');
  await captureScreen(phone, 'documentation-correction-reason');
  await phone.tap('Continue');
  await expect(getNotesInput(phone)).toBeVisible();
  await captureScreen(phone, 'documentation-correction');
});

test('a rejected draft and a draft without its author', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const client = await organisation.createClient([user]);
  const api = await user.getApi();
  const path = withId(randomUUID());
  const occurredAt = getTimestamp(getToday(), '08:00');
  const body = {
    clientId: client.id,
    type: 'home_visit' as const,
    occurredAt,
    participants: '',
    bodyHtml: '',
  };
  await api.PUT('/documentation/{id}', { ...path, body });
  const phone = await openPhone(user);
  await openClientFile(phone);
  await phone.tap(/Draft/);
  await writeNotes(phone, 'Auf diesem Telefon geschrieben.');
  await api.PUT('/documentation/{id}', { ...path, body: { ...body, participants: 'Mia', revision: 1 } });
  await expect(phone.getButton('Send this version')).toBeVisible();
  await captureScreen(phone, 'documentation-editor-rejected');

  const { fileNumber, firstName, lastName, birthDate, status } = client;
  const unassigned = { fileNumber, firstName, lastName, birthDate, status, assignedUserIds: [] };
  await organisation.platform.PUT('/admin/clients/{id}', { ...withId(client.id), body: unassigned });
  const coordinatorPhone = await openPhone(
    await organisation.createUser('coordinator', { displayName: 'Marek Hoffmann' }),
  );
  await openClientFile(coordinatorPhone);
  await coordinatorPhone.tap(/Draft/);
  await coordinatorPhone.tap('Finalise');
  await captureScreen(coordinatorPhone, 'documentation-finalise-for-author');
});
