import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/card';
import { Chip, ChipRow } from '@/components/chip';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { useClientLookup } from '@/features/clients/queries';

import { documentationTypes } from '../documentation-types';
import { SignaturePad } from '../signature/signature-pad';
import { CorrectionBanner, SaveProblemBanners } from './editor-banners';
import { EditorFooter, useFinalisation } from './editor-footer';
import type { EditorStart } from './editor-start';
import { NotesSection } from './notes-section';
import { OptionsSection } from './options-section';
import { SignaturesSection } from './signatures-section';
import { useDraftEditor } from './use-draft-editor';
import { VisitCard } from './visit-card';

/**
 * The pad takes the editor's place instead of covering it, so that no gesture reveals the text to
 * the signer. They still hold the phone when it closes, so the editor then shows the visit only.
 */
type Mode = 'editing' | 'signing' | 'collapsed';

export function Editor({ start }: { start: EditorStart }) {
  const { t } = useTranslation();
  const editor = useDraftEditor(start);
  const finalisation = useFinalisation(editor);
  const [mode, setMode] = useState<Mode>('editing');
  const { draft } = editor;
  const client = useClientLookup()(draft.clientId);

  if (mode === 'signing') return <SignaturePad editor={editor} onClose={() => setMode('collapsed')} />;

  const isEditing = mode === 'editing';
  return (
    <Screen
      title={client?.name ?? t(`documentation.types.${draft.type}`)}
      leading="close"
      actions={
        !!editor.savedDraft &&
        !editor.hasSaveFailed && <Pill label={t('documentation.editor.autosaved')} icon="checkmark" />
      }
      footer={<EditorFooter editor={editor} finalisation={finalisation} />}
    >
      <View className="gap-3" pointerEvents={finalisation.isRunning ? 'none' : 'auto'}>
        <SaveProblemBanners editor={editor} />
        {isEditing && <CorrectionBanner editor={editor} />}
        <ChipRow>
          {documentationTypes.map((type) => (
            <Chip
              key={type}
              label={t(`documentation.types.${type}`)}
              isSelected={type === draft.type}
              onPress={() => void editor.requestChange({ type })}
            />
          ))}
        </ChipRow>
        <VisitCard editor={editor} showsParticipants={isEditing} />
        {isEditing ? (
          <NotesSection editor={editor} />
        ) : (
          <ListGroup>
            <ListItem
              title={t('documentation.editor.showNotes')}
              subtitle={t('documentation.editor.notesHidden')}
              leading={<IconTile icon="eye-off-outline" tone="neutral" />}
              onPress={() => setMode('editing')}
            />
          </ListGroup>
        )}
        <SignaturesSection signatures={editor.signatures} onSign={() => setMode('signing')} />
        {isEditing && <OptionsSection editor={editor} />}
      </View>
    </Screen>
  );
}
