import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Signature } from '@/api/schema';
import { useConfirm } from '@/components/confirm';
import { useToast } from '@/components/toast';
import { useSession } from '@/session/session-context';

import { readSignatures, useSignatures } from '../queries';
import type { Draft } from '../rules/draft';
import { listVoidedByChange } from '../rules/signature-scope';
import { createDraftWriter } from './draft-writer';
import type { EditorStart } from './editor-start';

/** The state of one editor. It asks once per signature before a change voids it. */
export function useDraftEditor(start: EditorStart) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const [writer] = useState(() => createDraftWriter(session, start));
  const state = useStore(writer.store);
  const signatures = useSignatures(start.draft.id);
  const [voidableIds, setVoidableIds] = useState<string[]>([]);
  const isProtected = (signature: Signature) => !voidableIds.includes(signature.id);
  const contentSignatures = signatures.valid.filter(
    (signature) => signature.signatureScope === 'content' && isProtected(signature),
  );

  useEffect(() => {
    const flushChanges = () =>
      void writer
        .flushChanges()
        .catch(() => showToast({ message: t('documentation.editor.saveFailed'), isError: true }));
    const subscription = AppState.addEventListener('change', flushChanges);
    return () => {
      subscription.remove();
      flushChanges();
    };
  }, [writer, showToast, t]);

  async function confirmVoiding(affected: Signature[]): Promise<boolean> {
    if (affected.length === 0) return true;
    const isConfirmed = await confirm({
      title: t('documentation.signature.changeTitle'),
      message: t('documentation.signature.changeMessage', {
        names: affected.map(({ signerName }) => signerName).join(', '),
      }),
      confirmLabel: t('documentation.signature.change'),
      isDestructive: true,
    });
    if (isConfirmed) setVoidableIds((ids) => [...ids, ...affected.map(({ id }) => id)]);
    return isConfirmed;
  }

  /** Resolves to false if the user keeps a signature instead. */
  async function requestChange(values: Partial<Draft>): Promise<boolean> {
    const { valid } = await readSignatures(session.database, start.draft.id);
    const { draft } = writer.store.getState();
    const isConfirmed = await confirmVoiding(
      listVoidedByChange(valid.filter(isProtected), draft, { ...draft, ...values }),
    );
    if (isConfirmed) writer.changeDraft(values);
    return isConfirmed;
  }

  return {
    ...state,
    writer,
    signatures,
    requestChange,
    /** Typing cannot be taken back after a question, so the text is unlocked before it. */
    isTextLocked: contentSignatures.length > 0,
    unlockText: () => confirmVoiding(contentSignatures),
  };
}

export type DraftEditor = ReturnType<typeof useDraftEditor>;
