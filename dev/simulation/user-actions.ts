import assert from 'node:assert/strict';

import type { FileAsset, Signature, TimeEntry } from '@/api/schema';
import { listRecords } from '@/database/read-records';
import { buildDraftChange, buildSignatureChange } from '@/features/documentation/changes';
import { finaliseDraft } from '@/features/documentation/mutations';
import { createDraft, toDraft, type Draft } from '@/features/documentation/rules/draft';
import { buildPutChange } from '@/features/time/changes';
import { addMinutes } from '@/lib/dates';
import type { Session } from '@/session/session';
import { listOutboxItems, listUnsentRecords } from '@/sync/outbox-items';
import { discardUnsentRecord, saveChanges } from '@/sync/save';
import type { Change } from '@/sync/types';

import { listTokens, type World } from './world';

/** Edits choose among a user's newest records, so that two phones often meet. */
const RECENT_RECORD_COUNT = 6;
const FIRST_INSTANT = '2024-01-01T00:00:00Z';

export type UserAction = (world: World, session: Session) => Promise<void>;

const getNextToken = ({ ledger }: World) => `token${ledger.savedTokens.size}x`;
/** A later minute for each save. About every tenth collides with its predecessor. */
const getNextInstant = ({ ledger, random }: World) =>
  addMinutes(FIRST_INSTANT, ledger.savedTokens.size - (random.isTrue(0.1) ? 1 : 0));

async function saveWithToken(
  world: World,
  session: Session,
  buildChanges: (token: string) => Promise<Change[]>,
): Promise<void> {
  const token = getNextToken(world);
  await saveChanges(session, await buildChanges(token));
  world.ledger.savedTokens.add(token);
}

async function pickClientId({ random }: World, session: Session): Promise<string | undefined> {
  return random.pickItem(await listRecords(session.database, 'client'))?.id;
}

/** Skips rejected records, which the app's editors open in the user's version instead. */
async function pickOwnRecord<E extends 'documentation' | 'time_entry'>(
  world: World,
  session: Session,
  entity: E,
) {
  const records = await listRecords(session.database, entity, {
    userId: session.userId,
    order: 'descending',
    limit: RECENT_RECORD_COUNT,
  });
  const rejectedIds = (await listOutboxItems(session.database))
    .filter((item) => item.rejection)
    .map((item) => item.id);
  return world.random.pickItem(records.filter((record) => !rejectedIds.includes(record.id)));
}

async function pickDraft(world: World, session: Session): Promise<Draft | undefined> {
  const entry = await pickOwnRecord(world, session, 'documentation');
  return entry && entry.status !== 'final' ? toDraft(entry) : undefined;
}

export const writeDraft: UserAction = async (world, session) => {
  const clientId = await pickClientId(world, session);
  if (!clientId) return;
  const values = {
    id: session.device.generateId(),
    clientId,
    authorId: session.userId,
    occurredAt: getNextInstant(world).toISOString(),
  };
  await saveWithToken(world, session, async (token) => [
    await buildDraftChange(session.database, createDraft({ ...values, bodyHtml: `<p>${token}</p>` }), null),
  ]);
};

export const extendDraft: UserAction = async (world, session) => {
  const draft = await pickDraft(world, session);
  if (!draft) return;
  await saveWithToken(world, session, async (token) => [
    await buildDraftChange(
      session.database,
      { ...draft, bodyHtml: `${draft.bodyHtml}<p>${token}</p>` },
      draft,
    ),
  ]);
};

export const signDraft: UserAction = async (world, session) => {
  const draft = await pickDraft(world, session);
  if (!draft) return;
  await saveWithToken(world, session, async (token) => {
    const signature: Signature = {
      id: session.device.generateId(),
      docId: draft.id,
      clientId: draft.clientId,
      signerName: token,
      signerRole: 'parent',
      svgPath: 'M40 200 L120 80 L200 210 L420 150',
      signedAt: session.device.getNow().toISOString(),
      signatureScope: 'attendance',
    };
    return [buildSignatureChange(signature, draft)];
  });
};

export const finaliseEntry: UserAction = async (world, session) => {
  const entry = await pickOwnRecord(world, session, 'documentation');
  // A failure reaches the user as a message and saves nothing.
  if (entry) await finaliseDraft(session, toDraft(entry), entry.signatureIds).catch(() => undefined);
};

export const addTimeEntry: UserAction = async (world, session) => {
  const clientId = await pickClientId(world, session);
  if (!clientId) return;
  const start = getNextInstant(world);
  const entry: TimeEntry = {
    id: session.device.generateId(),
    userId: session.userId,
    clientId,
    activity: 'direct_contact',
    start: start.toISOString(),
    end: addMinutes(start, 1).toISOString(),
    breakMin: 0,
    source: 'manual',
    month: start.toISOString().slice(0, 7),
    billableMinutes: 0,
    revision: 0,
  };
  await saveWithToken(world, session, async (note) => [buildPutChange({ ...entry, note })]);
};

export const extendTimeEntryNote: UserAction = async (world, session) => {
  const entry = await pickOwnRecord(world, session, 'time_entry');
  if (entry)
    await saveWithToken(world, session, async (token) => [
      buildPutChange({ ...entry, note: `${entry.note} ${token}` }),
    ]);
};

export const uploadFile: UserAction = async (world, session) => {
  const clientId = await pickClientId(world, session);
  if (!clientId) return;
  const id = session.device.generateId();
  await session.files.write(id, new TextEncoder().encode(`%PDF-1.7\n% ${id}\n%%EOF\n`));
  await saveWithToken(world, session, async (token) => {
    const name = `${token}.pdf`;
    const record = { id, clientId, name, createdAt: session.device.getNow().toISOString() } as FileAsset;
    const request = {
      method: 'UPLOAD',
      path: '/files',
      fields: { id, clientId },
      fileName: name,
      mimeType: 'application/pdf',
    } as const;
    return [{ entity: 'file_asset', id, record, request }];
  });
};

/** Notes what the Sync screen shows for each rejected record, then discards it. */
export const reviewRejections: UserAction = async ({ ledger }, session) => {
  for (const { id, record, rejection } of await listUnsentRecords(session.database)) {
    if (!rejection) continue;
    assert.notEqual(rejection.code, 'invalid_request', rejection.detail);
    const rejectedItem = (await listOutboxItems(session.database)).find(
      (item) => item.id === id && item.rejection,
    );
    listTokens(JSON.stringify(record)).forEach((token) => ledger.shownAsRejectedTokens.add(token));
    const newestToken = listTokens(JSON.stringify(rejectedItem?.request)).at(-1);
    if (newestToken) ledger.refusedTokens.add(newestToken);
    ledger.rejectionCountByCode[rejection.code] = (ledger.rejectionCountByCode[rejection.code] ?? 0) + 1;
    await discardUnsentRecord(session, id);
  }
};
