import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';

/** The editor's browser version takes no label. */
export function getNotesInput({ page }: Phone): Locator {
  return page.locator('[contenteditable=true]');
}

export async function writeNotes(phone: Phone, text: string): Promise<void> {
  await getNotesInput(phone).focus();
  await phone.page.keyboard.insertText(text);
}

export function getSignatureCanvas({ page }: Phone): Locator {
  return page.getByRole('img', { name: /^Signature field/ });
}

export async function drawSignature(phone: Phone, pointCount = 12): Promise<void> {
  const { mouse } = phone.page;
  await getSignatureCanvas(phone).scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await getSignatureCanvas(phone).boundingBox())!;
  for (let index = 0; index < pointCount; index++) {
    const progress = index / pointCount;
    const angle = progress * 10 * Math.PI;
    const loopHeight = 0.3 - progress * 0.2;
    await mouse.move(
      x + width * (0.15 + progress * 0.7 + Math.sin(angle) * 0.06),
      y + height * (0.62 - (loopHeight * (1 - Math.cos(angle))) / 2),
    );
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}

export async function openClientFile(phone: Phone, name = 'Mia Özdemir'): Promise<void> {
  await phone.tapTab('Clients');
  await phone.tap(new RegExp(name));
  await expect(phone.getButton('New documentation')).toBeVisible();
}

export async function startTimer(phone: Phone): Promise<void> {
  await phone.tap('Start timer');
  await expect(phone.getButton('Start timer')).toBeDisabled();
}

/** From the editor and back to it. */
export async function signVisit(phone: Phone, signerName = 'Selin Özdemir'): Promise<void> {
  await phone.tap(/No signature yet/);
  await phone.fill('Name', signerName);
  await drawSignature(phone);
  await phone.tap('Confirm');
  await expect(phone.getButton(/Show notes/)).toBeVisible();
}

export async function finaliseEntry(phone: Phone): Promise<void> {
  await phone.tap('Finalise');
  await phone.tap('Finalise and lock');
  await expect(phone.getText('Final and unchanged')).toBeVisible();
}
