import type { Page } from '@playwright/test';

import type { Phone } from './phone';

export async function openClientTab(phone: Phone, clientName: string, tab: string): Promise<void> {
  await phone.tapTab('Clients');
  await phone.tap(new RegExp(clientName));
  await phone.tapTab(tab);
}

/** Answers the system picker that the open sheet of sources leads to. */
export async function pickFile(
  phone: Phone,
  source: 'Choose photos' | 'Choose documents',
  name: string,
  buffer: Buffer,
): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(source);
  const mimeType = source === 'Choose photos' ? 'image/jpeg' : 'application/pdf';
  await (await chooser).setFiles({ name, mimeType, buffer });
}

/** Big-endian TIFF: orientation 6, and a GPS directory with GPSLatitudeRef "N". */
const EXIF_SEGMENT_HEX = [
  'ffe10040 457869660000 4d4d002a00000008',
  '0002 011200030000000100060000 882500040000000100000026 00000000',
  '0001 00010002000000024e000000 00000000',
].join('');

/** A portrait photo as a phone stores it: landscape pixels whose red left half belongs at the top. */
export async function createRotatedPhoto(page: Page, width: number, height: number): Promise<Buffer> {
  const dataUri = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d')!;
      context.fillStyle = 'red';
      context.fillRect(0, 0, size.width / 2, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  const jpeg = Buffer.from(dataUri.split(',')[1]!, 'base64');
  const exif = Buffer.from(EXIF_SEGMENT_HEX.replaceAll(' ', ''), 'hex');
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
}

export function inspectPhoto(page: Page, jpeg: Buffer) {
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const [topRightRed = 0] = context.getImageData(image.width - 1, 0, 1, 1).data;
    return { width: image.width, height: image.height, isTopRed: topRightRed > 200 };
  }, jpeg.toString('base64'));
}
