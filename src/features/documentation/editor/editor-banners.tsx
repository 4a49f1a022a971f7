import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useAction } from '@/components/use-action';
import { getErrorText } from '@/i18n/error-text';
import { useRejectedRecord } from '@/session/queries';

import { TextEntrySheet } from '../text-entry-sheet';
import type { DraftEditor } from './use-draft-editor';

/** A save that failed on the phone or that the server rejected. The editor still holds the text in both cases. */
export function SaveProblemBanners({ editor }: { editor: DraftEditor }) {
  const { t } = useTranslation();
  const rejection = useRejectedRecord('documentation', editor.draft.id).data?.rejection;
  const save = useAction(() => editor.writer.saveDraft());
  const replacement = useAction(() => editor.writer.saveDraft({ replacesRejected: true }));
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
        <TextEntrySheet
          title={t('documentation.correction.editReason')}
          label={t('documentation.correction.reason')}
          hint={t('documentation.correction.reasonHint')}
          submitLabel={t('common.save')}
          initialText={draft.correctionReason}
          onSubmit={async (correctionReason) => writer.changeDraft({ correctionReason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
