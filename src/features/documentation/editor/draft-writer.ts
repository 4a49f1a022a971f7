import { createStore } from 'zustand';

import type { Signature } from '@/api/schema';
import { getServerRevision } from '@/database/read-records';
import type { Session } from '@/session/session';
import { queueChanges } from '@/sync/save';
import type { Change } from '@/sync/types';

import { buildDraftChange, buildSignatureChange } from '../changes';
import type { Draft } from '../rules/draft';
import type { EditorStart } from './editor-start';

/** The most typing that a killed process can lose. */
const AUTOSAVE_DELAY_MS = 300;
/** Each sent save is an audit event, so the saves merge in the outbox until the typing pauses. */
const SEND_DELAY_MS = 3_000;

interface DraftState {
  draft: Draft;
  savedDraft: Draft | null;
  hasSaveFailed: boolean;
}

/** What is stored in one transaction with the draft, in this order around it. */
interface RelatedChanges {
  timerStop?: Change[];
  signature?: Signature;
  uploads?: Change[];
  /** Sends the draft in place of a change that the server rejected meanwhile. */
  replacesRejected?: boolean;
}

/** Holds the draft of one editor and autosaves it. */
export function createDraftWriter(session: Session, start: EditorStart) {
  const store = createStore<DraftState>(() => ({
    draft: start.draft,
    savedDraft: start.savedDraft,
    hasSaveFailed: false,
  }));
  let { revision } = start.draft;
  let isRejected = start.isRejected;
  let lastWrite: Promise<unknown> = Promise.resolve();
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let sendTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeDraft({
    timerStop = [],
    signature,
    uploads = [],
    replacesRejected = isRejected,
  }: RelatedChanges) {
    const { draft, savedDraft } = store.getState();
    if (draft === savedDraft && !signature && !replacesRejected && uploads.length === 0) return;
    if (replacesRejected)
      revision = (await getServerRevision(session.database, 'documentation', draft.id)) ?? 0;
    const draftChange = await buildDraftChange(
      session.database,
      { ...draft, revision },
      savedDraft,
      signature?.id,
    );
    await queueChanges(session, [
      ...timerStop,
      { ...draftChange, replacesRejected },
      ...(signature ? [buildSignatureChange(signature, draft)] : []),
      ...uploads,
    ]);
    isRejected = false;
    store.setState({ savedDraft: draft, hasSaveFailed: false });
  }

  function cancelTimers(): void {
    clearTimeout(autosaveTimer);
    clearTimeout(sendTimer);
    autosaveTimer = undefined;
  }

  /** Writes run one after another, and each takes the draft as it is by then. */
  function enqueueWrite(related: RelatedChanges): Promise<void> {
    cancelTimers();
    const write = lastWrite.then(() => writeDraft(related));
    lastWrite = write.catch(() => store.setState({ hasSaveFailed: true }));
    return write;
  }

  function autosaveDraft(): void {
    // The editor shows a failure from the store.
    enqueueWrite({}).catch(() => undefined);
    sendTimer = setTimeout(session.sync.requestSync, SEND_DELAY_MS);
  }

  function changeDraft(values: Partial<Draft>): void {
    store.setState(({ draft }) => ({ draft: { ...draft, ...values } }));
    autosaveTimer ??= setTimeout(autosaveDraft, AUTOSAVE_DELAY_MS);
  }

  /** Stores the draft now, changed or new, and starts sending it. */
  async function saveDraft(related: RelatedChanges = {}): Promise<void> {
    await enqueueWrite(related);
    session.sync.requestSync();
  }

  /** For leaving the editor or the app. A draft that the user only looked at is not stored. */
  async function flushChanges(): Promise<void> {
    const { draft, savedDraft } = store.getState();
    if (draft !== start.draft && draft !== savedDraft) return saveDraft();
    cancelTimers();
    await lastWrite;
    session.sync.requestSync();
  }

  /** Drops the changes that are not stored yet, so that no later write recreates a deleted draft. */
  async function discardChanges(): Promise<void> {
    cancelTimers();
    await lastWrite;
    store.setState(({ savedDraft }) => ({ draft: savedDraft ?? start.draft }));
  }

  return { store, changeDraft, saveDraft, flushChanges, discardChanges };
}
