import { helpPlanPdf } from '../../dev/seed/files';
import { createSampleDrawing } from '../../dev/seed/sample-files';
import { openClientTab, pickFile } from '../support/files';
import { expect, test } from '../support/fixtures';
import { captureScreen, getSeedLogin } from '../support/screenshots';

test('client file', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await openClientTab(phone, 'Mia Özdemir', 'History');
  await captureScreen(phone, 'clients-history');
  await phone.tapTab('Master data');
  await captureScreen(phone, 'clients-master-data');
  await phone.getText('Assigned staff').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'clients-master-data-end');
  await phone.tap('Call');
  await captureScreen(phone, 'clients-call');
  await phone.tap('Close');
  await phone.tap('More actions');
  await captureScreen(phone, 'clients-actions');
  await phone.tap('Close');

  await phone.tapTab('Contacts');
  await captureScreen(phone, 'clients-contacts');
  await phone.tap('Edit Katrin Albers');
  await phone.fill('Phone', 'ab 14 Uhr');
  await phone.tap('Save');
  await captureScreen(phone, 'clients-contact-editor');
  await phone.tap('Close');
  await phone.tap('Discard');

  await phone.tapTab('Files');
  await captureScreen(phone, 'files-list');
  await phone.tap(/Mias Bild/);
  await phone.tap('Zoom in');
  await captureScreen(phone, 'files-image');
  await phone.tap('Back');
  await phone.tap(/Hilfeplan/);
  await expect(phone.getText('Page 1 of 3')).toBeVisible();
  await captureScreen(phone, 'files-pdf');
  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.tap(/Schweigepflicht/);
  await captureScreen(phone, 'files-viewer-offline');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap(/^Closed/);
  await phone.tap(/Ben Strauß/);
  await captureScreen(phone, 'clients-closed');
});

test('uploads', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  await organisation.createClient([user], {
    firstName: 'Maximiliane-Charlotte',
    lastName: 'Özdemir-Hohenstein',
  });
  const phone = await openPhone(user);
  await openClientTab(phone, 'Özdemir', 'Contacts');
  await captureScreen(phone, 'clients-contacts-empty');
  await phone.tap('Start timer');
  await phone.tapTab('Files');
  await captureScreen(phone, 'files-empty');
  await phone.tap('Add file');
  await captureScreen(phone, 'files-sources');
  await phone.tap('Take photo');
  await expect(phone.getText('Camera access is off')).toBeVisible();
  await captureScreen(phone, 'files-camera-blocked');
  await pickFile(phone, 'Choose documents', 'Bericht.pdf', Buffer.from('PK'));
  await expect(phone.getText(/^Bericht/)).toBeVisible();
  await captureScreen(phone, 'files-refused');
  await expect(phone.getText(/^Bericht/)).toBeHidden();

  await phone.page.route('**/files', (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await phone.tap('Add file');
  await pickFile(phone, 'Choose photos', 'IMG_0412.png', createSampleDrawing());
  await expect(phone.getButton('Upload')).toBeVisible();
  await captureScreen(phone, 'files-upload-sheet');
  await phone.tap('Upload');
  await expect(phone.getText('Upload failed')).toBeVisible();
  await captureScreen(phone, 'files-failed');

  await phone.page.route('**/files', () => undefined);
  await phone.tap(/^Retry upload/);
  await phone.tap('Add file');
  await pickFile(phone, 'Choose documents', 'Stellungnahme der Schule zum Förderbedarf.pdf', helpPlanPdf);
  await phone.tap('Upload');
  await expect(phone.getText('Waiting to upload')).toBeVisible();
  await captureScreen(phone, 'files-uploading');
});

test('camera', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  await organisation.createClient([user]);
  const phone = await openPhone(user);
  await phone.page.context().grantPermissions(['camera']);
  await phone.page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
    setInterval(() => canvas.getContext('2d')?.drawImage(image, -200, 0, 1066, 800), 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
  }, createSampleDrawing().toString('base64'));
  await openClientTab(phone, 'Mia Özdemir', 'Files');
  await phone.tap('Add file');
  await phone.tap('Take photo');
  await expect(phone.getButton('Shutter')).toBeEnabled();
  await captureScreen(phone, 'files-camera');
  await phone.tap('Shutter');
  await captureScreen(phone, 'files-camera-review');
});
