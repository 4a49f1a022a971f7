import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Documentation } from '@/api/schema';
import { Banner } from '@/components/banner';
import { useAction } from '@/components/use-action';
import { getErrorText } from '@/i18n/error-text';
import { useRecord, useRejectedRecord } from '@/session/queries';
import { useSession } from '@/session/session-context';

import { CorrectionReasonSheet } from '../correction-reason-sheet';
import { moveDraftToCorrection } from '../mutations';
import type { DraftEditor } from './use-draft-editor';

/** A save that failed on the phone or that the server rejected. The editor still holds the text in both cases. */
export function SaveProblemBanners({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation();
  const rejection = useRejectedRecord('documentation', editor.draft.id).data?.rejection;
  const save = useAction(() => editor.writer.saveDraft());
  const replacement = useAction(() => editor.writer.saveDraft({ replacesRejected: true }));
  const stored = useRecord('documentation', editor.draft.id).data;
  if (rejection && stored?.status === 'final')
    return <FinalisedElsewhereBanner editor={editor} finalEntry={stored} />;
  return (
    <>
      {editor.hasSaveFailed && (
        <Banner
          tone="danger"
          title={t('documentation.editor.saveFailed')}
          action={{ label: t('common.tryAgain'), onPress: save.run }}
        />
      )}
      {rejection && (
        <Banner
          tone="danger"
          title={t('documentation.editor.rejectedTitle')}
          message={getErrorText(t, rejection)}
          action={{ label: t('documentation.editor.sendRejected'), onPress: replacement.run }}
        />
      )}
    </>
  );
}

function FinalisedElsewhereBanner({
  editor,
  finalEntry,
}: {
  editor: DraftEditor;
  finalEntry: Documentation;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openCorrection(reason: string) {
    const id = await moveDraftToCorrection(session, editor.draft, finalEntry, reason);
    await editor.writer.discardChanges();
    navigation.dispatch(StackActions.replace('DocumentationEditor', { id }));
  }

  return (
    <>
      <Banner
        tone="danger"
        title={t('documentation.editor.rejectedTitle')}
        message={t('errors.documentation_final')}
        action={{ label: t('documentation.correction.create'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <CorrectionReasonSheet onSubmit={openCorrection} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function CorrectionBanner({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { draft, writer } = editor;
  if (!draft.supersedesId) return null;
  return (
    <>
      <Banner
        tone="info"
        icon="git-branch-outline"
        title={t('documentation.correction.title', { version: draft.version })}
        message={draft.correctionReason}
        action={{ label: t('documentation.correction.editReason'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <CorrectionReasonSheet
          initialText={draft.correctionReason}
          onSubmit={async (correctionReason) => writer.changeDraft({ correctionReason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
