import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/errors';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useIsOnline, useSession } from '@/session/session-context';

import { finaliseDraft } from '../mutations';
import { readSignatures } from '../queries';
import { getExcerpt } from '../rules/body-html';
import type { DraftEditor } from './use-draft-editor';

export function useFinalisation({ writer }: DraftEditor) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  return useAction(async () => {
    await writer.saveDraft();
    if (!isOnline) throw new NetworkError('finalising needs a connection');
    const { draft } = writer.store.getState();
    // The rendered signatures lag behind one that was confirmed a moment ago.
    const signatures = await readSignatures(session.database, draft.id);
    const warnings = [
      !getExcerpt(draft.bodyHtml) && t('documentation.finalise.withoutNotes'),
      signatures.valid.length + signatures.inherited.length === 0 &&
        t('documentation.finalise.withoutSignature'),
    ];
    const isConfirmed = await confirm({
      title: t('documentation.finalise.title'),
      message: [...warnings.filter(Boolean), t('documentation.finalise.message')].join('\n\n'),
      confirmLabel: t('documentation.finalise.confirm'),
    });
    if (!isConfirmed) return;
    await finaliseDraft(
      session,
      draft,
      signatures.valid.map((signature) => signature.id),
    );
    session.device.playHaptic('success');
    navigation.dispatch(StackActions.replace('Documentation', { id: draft.id }));
  });
}

interface EditorFooterProps {
  editor: DraftEditor;
  finalisation: ReturnType<typeof useFinalisation>;
}

export function EditorFooter({ editor, finalisation }: EditorFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const save = useAction(async () => {
    await editor.writer.saveDraft();
    navigation.goBack();
    showToast({ message: t('documentation.editor.draftSaved') });
  });
  return (
    <>
      <Button
        label={t('documentation.editor.saveDraft')}
        variant="secondary"
        isDisabled={finalisation.isRunning}
        onPress={save.run}
        className="flex-1"
      />
      <Button
        label={t('documentation.finalise.action')}
        icon="lock-closed"
        isLoading={finalisation.isRunning}
        onPress={finalisation.run}
        className="flex-1"
      />
    </>
  );
}
