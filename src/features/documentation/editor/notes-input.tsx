import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  EnrichedTextInput,
  type EnrichedTextInputInstance,
  type OnChangeStateEvent,
} from 'react-native-enriched-html';

import type { DocumentationType } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Chip } from '@/components/chip';
import { useColors } from '@/theme/theme-provider';

import { useRichTextStyles } from '../rich-text';
import { buildOutline, MAX_BODY_LENGTH, parseEditorHtml, toEditorHtml } from '../rules/body-html';
import { NotesToolbar, type FormatCommand } from './notes-toolbar';

const MIN_HEIGHT = 170;
/** A longer text scrolls inside the input, so that the toolbar and the cursor stay above the keyboard. */
const MAX_WINDOW_SHARE = 0.32;
const noMentionIndicators: string[] = [];

interface NotesInputProps {
  type: DocumentationType;
  /** The input is uncontrolled: it takes this value when it mounts. */
  bodyHtml: string;
  onChange(bodyHtml: string): void;
}

export function NotesInput({ type, bodyHtml, onChange }: NotesInputProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { htmlStyle, textStyle } = useRichTextStyles();
  const maxHeight = Math.max(MIN_HEIGHT, useWindowDimensions().height * MAX_WINDOW_SHARE);
  const input = useRef<EnrichedTextInputInstance>(null);
  const [initialHtml] = useState(() => toEditorHtml(bodyHtml));
  const [formatState, setFormatState] = useState<OnChangeStateEvent>();
  // On mount the input reports its own spelling of the stored HTML, which is no change by the user.
  const isTouched = useRef(false);

  function handleChange(editorHtml: string) {
    const changedHtml = parseEditorHtml(editorHtml);
    if (isTouched.current && changedHtml !== bodyHtml) onChange(changedHtml);
  }

  function runCommand(command: FormatCommand) {
    isTouched.current = true;
    input.current?.[command]();
  }

  function insertOutline() {
    const outline = buildOutline(t(`documentation.outlines.${type}`, { returnObjects: true }));
    input.current?.setValue(toEditorHtml(outline));
    onChange(outline);
  }

  return (
    <>
      <View className="overflow-hidden rounded-card border border-border bg-surface">
        <NotesToolbar formatState={formatState} onCommand={runCommand} />
        <EnrichedTextInput
          ref={input}
          accessibilityLabel={t('documentation.editor.notes')}
          defaultValue={initialHtml}
          placeholder={t('documentation.editor.notesPlaceholder')}
          placeholderTextColor={colors['foreground-muted']}
          cursorColor={colors.primary}
          htmlStyle={htmlStyle}
          style={{
            ...textStyle,
            minHeight: MIN_HEIGHT,
            maxHeight,
            paddingHorizontal: 16,
            paddingVertical: 12,
          }}
          linkRegex={null}
          mentionIndicators={noMentionIndicators}
          onFocus={() => (isTouched.current = true)}
          onChangeHtml={(event) => handleChange(event.nativeEvent.value)}
          onChangeState={(event) => setFormatState(event.nativeEvent)}
        />
        {!bodyHtml && (
          <View className="absolute bottom-2 left-4 right-4 items-start" pointerEvents="box-none">
            <Chip
              label={t('documentation.editor.insertOutline')}
              icon="reorder-three-outline"
              onPress={insertOutline}
            />
          </View>
        )}
      </View>
      {bodyHtml.length > MAX_BODY_LENGTH && <Banner tone="danger" title={t('errors.body_too_long')} />}
    </>
  );
}
