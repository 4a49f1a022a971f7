import { randomUUID } from 'node:crypto';

import type { FileUpload } from '@/api/schema';

import type { Api } from './api';
import type { SeedContext } from './context';
import { createSampleDrawing, createSamplePdf } from './sample-files';

/** `fields` names the parent, and the id if the parent already lists it. */
export async function uploadFile(
  api: Api,
  fields: Partial<Omit<FileUpload, 'file'>>,
  name: string,
  bytes: Buffer,
): Promise<void> {
  const body = { id: randomUUID(), ...fields };
  const form = new FormData();
  Object.entries(body).forEach(([fieldName, value]) => form.append(fieldName, value));
  form.append('file', new Blob([new Uint8Array(bytes)]), name);
  await api.POST('/files', { body: { ...body, file: name }, bodySerializer: () => form });
}

export const helpPlanPdf = createSamplePdf([
  [
    'Hilfeplan nach § 36 SGB VIII',
    'Hilfeart: Sozialpädagogische Familienhilfe',
    'Beteiligt: Familie, Allgemeiner Sozialer Dienst, Lindenhof Jugendhilfe',
    '',
    'Ausgangslage',
    'Der Alltag der Familie ist seit dem Umzug stark belastet.',
    'Die Schule meldet häufige Verspätungen und fehlende Hausaufgaben.',
  ],
  [
    'Ziele',
    '1. Pünktlicher Schulbesuch an allen Tagen',
    '2. Feste Zeiten für Hausaufgaben',
    '3. Anbindung an einen Sportverein',
  ],
  [
    'Vereinbarungen',
    'Die Fachkraft besucht die Familie wöchentlich.',
    'Das nächste Hilfeplangespräch findet in sechs Monaten statt.',
  ],
]);

export async function seedFiles({ users, clients }: SeedContext): Promise<void> {
  const consentPdf = createSamplePdf([
    [
      'Entbindung von der Schweigepflicht',
      'Die Fachkraft darf sich mit der Schule über den Lernstand austauschen.',
    ],
  ]);
  const { api } = users.jana;
  for (const client of [clients.mia, clients.leon, clients.emilia]) {
    await uploadFile(api, { clientId: client.id }, 'Entbindung von der Schweigepflicht.pdf', consentPdf);
    await uploadFile(api, { clientId: client.id }, 'Hilfeplan.pdf', helpPlanPdf);
  }
  await uploadFile(api, { clientId: clients.mia.id }, 'Mias Bild von zu Hause.png', createSampleDrawing());
}
