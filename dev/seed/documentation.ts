import { randomUUID } from 'node:crypto';

import type { DocumentationInput, SignatureInput } from '@/api/schema';
import { getAge, getClientName } from '@/features/clients/client-name';
import { suggestSignerRole } from '@/features/documentation/rules/participants';
import { formatPath } from '@/features/documentation/rules/signature-path';
import { getIsoWeekday } from '@/lib/dates';

import { withId } from './api';
import type { SeedContext, SeedUser, SeedVisit } from './context';
import { childNotes, parentMeetingNotes, teenagerNotes, type NoteTemplate } from './documentation-texts';

const TEENAGER_AGE = 13;
const PARENT_MEETING_WEEKDAY = 2;

type Signer = Pick<SignatureInput, 'signerName' | 'signerRole'>;

interface SeedEntry {
  id: string;
  user: SeedUser;
  input: DocumentationInput;
  signer?: Signer;
  isDraft?: boolean;
}

/** Slanted loops whose heights follow the name's letters. `variant` makes no two signatures identical. */
function drawSignaturePath(name: string, variant = 0): string {
  const letters = [...name.replace(/\s/g, '').slice(-9)];
  const stepsPerLetter = 14;
  const loops = Array.from({ length: letters.length * stepsPerLetter }, (_, step) => {
    const index = Math.floor(step / stepsPerLetter);
    const angle = (step / stepsPerLetter) * 2 * Math.PI;
    const height =
      index === 0 ? 120 : 26 + (letters[index]!.charCodeAt(0) % 3) ** 2 * 14 + ((variant + index) % 4) * 3;
    const rise = (height * (1 - Math.cos(angle))) / 2;
    return {
      x: Math.round(110 + step * 2.7 + Math.sin(angle) * (8 + height / 7) + rise * 0.3),
      y: Math.round(205 - rise - step / 8),
    };
  });
  return formatPath([
    loops,
    [
      { x: 130, y: 232 },
      { x: 300, y: 218 },
      { x: 470, y: 214 },
    ],
  ]);
}

function renderNote({ situation, observation, agreements }: NoteTemplate, firstName: string): string {
  const items = agreements.map((agreement) => `<li>${agreement}</li>`).join('');
  const html = `<h3>Situation</h3><p>${situation}</p><br><h3>Beobachtungen</h3><p>${observation}</p><br><h3>Vereinbarungen</h3><ul>${items}</ul>`;
  return html.replaceAll('{name}', firstName);
}

/** A parent or guardian among the contacts, or else the client. */
async function findSigner({ user, client }: SeedVisit): Promise<Signer> {
  const contacts = (await user.api.GET('/clients/{id}/contacts', withId(client.id))).data!.items;
  const signers = contacts
    .sort((a, b) => a.relation.localeCompare(b.relation))
    .map(({ name, relation }) => ({
      signerName: name,
      signerRole: suggestSignerRole(relation),
    }));
  return (
    signers.find(({ signerRole }) => signerRole !== 'other') ?? {
      signerName: getClientName(client),
      signerRole: 'client',
    }
  );
}

function buildEntry(context: SeedContext, visit: SeedVisit, index: number, signer: Signer): SeedEntry {
  const { client } = visit;
  const isParentMeeting =
    client.id === context.clients.mia.id && getIsoWeekday(visit.day) === PARENT_MEETING_WEEKDAY;
  const ageNotes = getAge(client.birthDate, context.today) >= TEENAGER_AGE ? teenagerNotes : childNotes;
  const notes = isParentMeeting ? parentMeetingNotes : ageNotes;
  const participants = new Set(
    isParentMeeting ? [signer.signerName] : [getClientName(client), signer.signerName],
  );
  return {
    id: visit.docId,
    user: visit.user,
    signer: index % 9 === 8 ? undefined : signer,
    input: {
      clientId: client.id,
      assignmentId: visit.assignmentId,
      type: isParentMeeting ? 'parent_meeting' : 'home_visit',
      occurredAt: visit.start.toISOString(),
      endedAt: visit.end.toISOString(),
      participants: [...participants].join(', '),
      bodyHtml: renderNote(notes[index % notes.length]!, client.firstName),
    },
  };
}

async function saveEntry({ id, user: { api }, input, signer, isDraft }: SeedEntry): Promise<void> {
  const { revision } = (await api.PUT('/documentation/{id}', { ...withId(id), body: input })).data!;
  const signatureIds: string[] = [];
  if (signer) {
    const signedAt = input.endedAt ?? input.occurredAt;
    const body = {
      ...signer,
      docId: id,
      signedAt,
      svgPath: drawSignaturePath(signer.signerName, new Date(signedAt).getUTCDate()),
    };
    signatureIds.push((await api.PUT('/signatures/{id}', { ...withId(randomUUID()), body })).data!.id);
  }
  if (!isDraft)
    await api.POST('/documentation/{id}/finalise', { ...withId(id), body: { revision, signatureIds } });
}

/** One client's entries, newest first. */
async function buildClientEntries(context: SeedContext, visits: SeedVisit[]): Promise<SeedEntry[]> {
  if (!visits[0]) return [];
  const signer = await findSigner(visits[0]);
  return visits.map((visit, index) => buildEntry(context, visit, index, signer));
}

function buildCorrection(original: SeedEntry): SeedEntry {
  const input = {
    ...original.input,
    supersedesId: original.id,
    correctionReason: 'Eine Vereinbarung fehlte.',
    bodyHtml: original.input.bodyHtml.replace(
      '</ul>',
      '<li>Schweigepflichtentbindung für die Schule unterschreiben</li></ul>',
    ),
  };
  return { id: randomUUID(), user: original.user, input };
}

export async function seedDocumentation(context: SeedContext): Promise<void> {
  const { clients, users } = context;
  const pastVisits = context.visits.filter((visit) => visit.isPast).reverse();
  const undocumentedVisit = pastVisits.find((visit) => visit.user === users.jana);
  const entriesByClient = await Promise.all(
    Object.values(clients).map((client) =>
      buildClientEntries(
        context,
        pastVisits.filter((visit) => visit.client === client && visit !== undocumentedVisit),
      ),
    ),
  );
  const getEntry = (clientId: string, index: number) =>
    entriesByClient.flat().filter((entry) => entry.input.clientId === clientId)[index]!;

  Object.assign(getEntry(clients.mia.id, 0), { isDraft: true, signer: undefined });
  Object.assign(getEntry(clients.leon.id, 0), { isDraft: true });
  Object.assign(getEntry(clients.amir.id, 1).input, { confidential: true });
  Object.assign(getEntry(clients.noah.id, 0).input, {
    childProtectionConcern: true,
    concernSummary:
      'Noah berichtet, abends mehrmals in der Woche bis nach Mitternacht allein zu sein. Bitte um eine Gefährdungseinschätzung im Team.',
  });

  await Promise.all(
    entriesByClient.map(async (entries) => {
      for (const entry of [...entries].reverse()) await saveEntry(entry);
    }),
  );
  await saveEntry(buildCorrection(getEntry(clients.mia.id, 3)));
}
