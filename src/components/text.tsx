import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '@/theme/theme-provider';
import { fontFamilies, textStyles, type ColorName, type FontWeight, type TextVariant } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Figures of equal width, for times and totals. */
  isTabular?: boolean;
}

/** Text that is large already grows less, as the system's own titles do. */
const maxScaleByVariant: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  subtitle: 1.5,
  heading: 1.7,
};

export function Text({
  variant = 'body',
  color = 'foreground',
  weight,
  isTabular,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const { weight: defaultWeight, ...metrics } = textStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleByVariant[variant] ?? 2}
      style={[
        { ...metrics, color: colors[color], fontFamily: fontFamilies[weight ?? defaultWeight] },
        variant === 'overline' && { textTransform: 'uppercase' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
