import { randomUUID } from 'node:crypto';

import { helpPlanPdf, uploadFile } from '../dev/seed/files';
import { createRotatedPhoto, inspectPhoto, openClientTab, pickFile } from './support/files';
import { expect, queryServerDatabase, test, withId } from './support/fixtures';

test('a contact is added, edited offline and removed', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const client = await organisation.createClient([user]);
  const listContacts = async () =>
    (await organisation.platform.GET('/clients/{id}/contacts', withId(client.id))).data?.items;
  const phone = await openPhone(user);
  await openClientTab(phone, 'Mia Özdemir', 'Contacts');

  await phone.tap('Add contact');
  await phone.fill('Name', 'Selin Özdemir');
  await phone.tap('Mother');
  await phone.tap('Save');
  await expect.poll(listContacts).toMatchObject([{ name: 'Selin Özdemir', relation: 'Mother' }]);

  await phone.setOffline(true);
  await phone.tap('Edit Selin Özdemir');
  await phone.fill('Phone', '0561 123456');
  await phone.tap('Save');
  await expect(phone.getButton('Call Selin Özdemir, 0561 123456')).toBeVisible();
  await phone.setOffline(false);
  await expect.poll(listContacts).toMatchObject([{ phone: '0561 123456' }]);

  await phone.tap('Edit Selin Özdemir');
  await phone.tap('Remove contact');
  await phone.tap('Remove contact');
  await expect.poll(listContacts).toEqual([]);
});

test('a photo queued offline survives a restart and arrives upright, smaller and without GPS', async ({
  organisation,
  openPhone,
}) => {
  const user = await organisation.createUser();
  const client = await organisation.createClient([user]);
  const { platform } = organisation;
  const listFiles = async () =>
    (await platform.GET('/clients/{id}/files', withId(client.id))).data?.items ?? [];
  const phone = await openPhone(user);
  await openClientTab(phone, 'Mia Özdemir', 'Files');
  await phone.setOffline(true);

  await phone.tap('Add file');
  await pickFile(phone, 'Choose photos', 'IMG_0412.jpg', await createRotatedPhoto(phone.page, 3000, 1500));
  await phone.fill('Name', 'Zeugnis für Mia');
  await phone.tap('Upload');
  await expect(phone.getText('Waiting for a connection')).toBeVisible();
  await phone.restart();
  await phone.setOffline(false);

  await expect.poll(listFiles).toMatchObject([{ name: 'Zeugnis für Mia.jpg' }]);
  const [file] = await listFiles();
  const download = await platform.GET('/files/{id}', { ...withId(file!.id), parseAs: 'arrayBuffer' });
  const jpeg = Buffer.from(download.data!);
  expect(jpeg.includes('Exif')).toBe(false);
  expect(await inspectPhoto(phone.page, jpeg)).toEqual({ width: 1200, height: 2400, isTopRed: true });
});

test('a downloaded PDF shows all its pages offline', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const client = await organisation.createClient([user]);
  await uploadFile(await user.getApi(), { clientId: client.id }, 'Hilfeplan.pdf', helpPlanPdf);
  const phone = await openPhone(user);
  await openClientTab(phone, 'Mia Özdemir', 'Files');
  await phone.tap('Download');
  await expect(phone.getText(/not on this phone/)).toBeHidden();
  await phone.setOffline(true);

  await phone.tap(/Hilfeplan\.pdf/);
  await expect(phone.getText('Page 1 of 3')).toBeVisible();
  await phone.page.locator('canvas').last().scrollIntoViewIfNeeded();

  await expect(phone.getText('Page 3 of 3')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /^Vereinbarungen/ })).toBeVisible();
});

test('a coordinator opens the contacts of an unassigned client, which is audited', async ({
  organisation,
  openPhone,
}) => {
  const coordinator = await organisation.createUser('coordinator');
  const client = await organisation.createClient([]);
  const body = { clientId: client.id, name: 'Selin Özdemir', relation: 'Mutter' };
  await organisation.platform.PUT('/admin/contacts/{id}', { ...withId(randomUUID()), body });
  const phone = await openPhone(coordinator);

  await openClientTab(phone, 'Mia Özdemir', 'Contacts');

  await expect(phone.getText('Selin Özdemir')).toBeVisible();
  const events = await queryServerDatabase(
    "SELECT DISTINCT user_id FROM audit_events WHERE entity_id = $1 AND action = 'open'",
    [client.id],
  );
  expect(events).toEqual([{ user_id: coordinator.id }]);
});
