import { useMemo } from 'react';
import { EnrichedText, type HtmlStyle } from 'react-native-enriched-html';

import { useColors } from '@/theme/theme-provider';
import { fontFamilies, textStyles } from '@/theme/tokens';

import { toEditorHtml } from './rules/body-html';

/** Makes an entry's text look the same while it is written and while it is read. */
export function useRichTextStyles() {
  const colors = useColors();
  return useMemo(() => {
    const { fontSize } = textStyles.body;
    const htmlStyle: HtmlStyle = {
      h2: { fontSize: textStyles.heading.fontSize, bold: true },
      h3: { fontSize: fontSize + 1, bold: true },
      ul: { bulletColor: colors.foreground, bulletSize: 5, marginLeft: 4, gapWidth: 10 },
      ol: { markerColor: colors.foreground, marginLeft: 4, gapWidth: 6 },
    };
    return {
      htmlStyle,
      textStyle: { color: colors.foreground, fontFamily: fontFamilies.medium, fontSize, lineHeight: 23 },
    };
  }, [colors]);
}

export function RichText({ bodyHtml }: { bodyHtml: string }) {
  const { htmlStyle, textStyle } = useRichTextStyles();
  return (
    <EnrichedText htmlStyle={htmlStyle} style={textStyle}>
      {toEditorHtml(bodyHtml)}
    </EnrichedText>
  );
}
