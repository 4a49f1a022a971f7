import { randomUUID } from 'node:crypto';

import type { ContactInput } from '@/api/schema';

import { withId } from './api';
import type { SeedContext } from './context';
import type { ClientKey } from './people';

type SeedContact = Omit<ContactInput, 'clientId'>;

/** The mobile numbers are from the range that Germany reserves for fiction. */
function buildRelative(name: string, relation: string, lastDigits: string): SeedContact {
  return { name, relation, phone: `0171 39200${lastDigits}` };
}

const youthOffice = {
  ...buildRelative('Katrin Albers', 'Jugendamt, ASD', '90'),
  email: 'k.albers@jugendamt.example',
};

const contactsByClient: Partial<Record<ClientKey, SeedContact[]>> = {
  mia: [
    { ...buildRelative('Selin Özdemir', 'Mutter', '11'), email: 'selin.oezdemir@mail.example' },
    { name: 'Petra Lindner', relation: 'Klassenlehrerin', email: 'lindner@grundschule.example' },
    youthOffice,
  ],
  leon: [
    buildRelative('Nicole Brandt', 'Mutter', '21'),
    buildRelative('Stefan Brandt', 'Vater', '22'),
    youthOffice,
  ],
  emilia: [
    buildRelative('Agnieszka Kowalski', 'Mutter', '31'),
    buildRelative('Piotr Kowalski', 'Vater', '32'),
  ],
  amir: [buildRelative('Thomas Reuter', 'Vormund', '41'), youthOffice],
  noah: [buildRelative('Julia Schäfer', 'Mutter', '51')],
  finn: [buildRelative('Daniel Richter', 'Vater', '61')],
  lina: [buildRelative('Sandra Vogt', 'Mutter', '71')],
  elif: [buildRelative('Ayşe Yılmaz', 'Mutter', '81')],
  jonas: [buildRelative('Kathrin Müller', 'Mutter', '82')],
  sofia: [buildRelative('Olena Petrenko', 'Mutter', '83')],
  luca: [buildRelative('Markus Fischer', 'Vater', '84')],
};

export async function seedContacts({ platform, clients }: SeedContext): Promise<void> {
  const inputs = Object.entries(contactsByClient).flatMap(([key, contacts]) =>
    contacts.map((contact) => ({ ...contact, clientId: clients[key as ClientKey].id })),
  );
  await Promise.all(
    inputs.map((body) => platform.PUT('/admin/contacts/{id}', { ...withId(randomUUID()), body })),
  );
}
