import type { SignerRole } from '@/api/schema';
import { useContacts } from '@/features/clients/contact-queries';
import { useClientLookup } from '@/features/clients/queries';

import { suggestSignerRole } from './rules/participants';

export interface Person {
  /** Has no comma, which separates participants. */
  name: string;
  role: SignerRole;
}

/** The client, then their contacts, as participants and signers to pick from. */
export function usePeople(clientId: string): Person[] {
  const client = useClientLookup()(clientId);
  const contacts = useContacts(clientId).data ?? [];
  const people: Person[] = [
    ...(client ? [{ name: client.name, role: 'client' as const }] : []),
    ...contacts.map(({ name, relation }) => ({ name, role: suggestSignerRole(relation) })),
  ];
  return people.map((person) => ({ ...person, name: person.name.replace(/\s*,\s*/g, ' ').trim() }));
}
