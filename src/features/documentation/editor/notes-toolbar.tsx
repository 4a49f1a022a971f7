import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextStyle } from 'react-native';
import type { OnChangeStateEvent } from 'react-native-enriched-html';

import { joinClasses } from '@/components/class-names';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';

export type FormatCommand = (typeof formats)[number]['command'];

/** A format without a glyph shows the list icon. */
const formats = [
  { name: 'bold', state: 'bold', command: 'toggleBold', glyph: 'B' },
  { name: 'italic', state: 'italic', command: 'toggleItalic', glyph: 'I' },
  { name: 'underline', state: 'underline', command: 'toggleUnderline', glyph: 'U' },
  { name: 'heading', state: 'h3', command: 'toggleH3', glyph: 'H' },
  { name: 'bulletList', state: 'unorderedList', command: 'toggleUnorderedList', glyph: undefined },
  { name: 'numberedList', state: 'orderedList', command: 'toggleOrderedList', glyph: '1.' },
] as const;

const glyphStyles: Record<string, TextStyle> = {
  italic: { transform: [{ skewX: '-14deg' }] },
  underline: { textDecorationLine: 'underline' },
};

interface NotesToolbarProps {
  /** The formats at the cursor. */
  formatState: OnChangeStateEvent | undefined;
  onCommand(command: FormatCommand): void;
}

export function NotesToolbar({ formatState, onCommand }: NotesToolbarProps) {
  const { t } = useTranslation();
  return (
    <View role="toolbar" className="flex-row border-b border-border px-1.5">
      {formats.map(({ name, state, command, glyph }) => {
        const isActive = formatState?.[state].isActive ?? false;
        const color = isActive ? 'primary' : 'foreground';
        return (
          <Pressable
            key={name}
            role="button"
            aria-label={t(`documentation.editor.${name}`)}
            aria-selected={isActive}
            onPress={() => onCommand(command)}
            className="h-12 w-11 items-center justify-center active:opacity-60"
          >
            <View
              className={joinClasses(
                'h-9 w-9 items-center justify-center rounded-xl',
                isActive ? 'bg-primary-soft' : 'bg-transparent',
              )}
            >
              {glyph ? (
                <Text weight="heavy" color={color} allowFontScaling={false} style={glyphStyles[name]}>
                  {glyph}
                </Text>
              ) : (
                <Icon name="list" color={color} />
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
