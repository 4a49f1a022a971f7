const light = {
  background: '#F4F7F4',
  surface: '#FFFFFF',
  'surface-muted': '#EAF0EC',
  border: '#DDE6E0',
  'border-strong': '#B9C8BF',
  foreground: '#14211B',
  'foreground-muted': '#586960',
  primary: '#0D5C46',
  'on-primary': '#FFFFFF',
  'primary-soft': '#E0F0E7',
  hero: '#0A4233',
  'on-hero': '#FFFFFF',
  'on-hero-muted': '#B9D8CA',
  accent: '#F0C35B',
  'on-accent': '#2B2000',
  warning: '#855000',
  'warning-soft': '#FFF0D1',
  danger: '#B3261E',
  'danger-soft': '#FDE8E6',
  info: '#1F55A8',
  'info-soft': '#E2ECFC',
  violet: '#6240B0',
  'violet-soft': '#EEE8FB',
  scrim: '#050A08',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  ...light,
  background: '#0C1411',
  surface: '#16211C',
  'surface-muted': '#1F2D27',
  border: '#293932',
  'border-strong': '#475B51',
  foreground: '#EAF2ED',
  'foreground-muted': '#9DB0A6',
  primary: '#66D3A6',
  'on-primary': '#05281C',
  'primary-soft': '#17382B',
  hero: '#12402F',
  warning: '#F2C46B',
  'warning-soft': '#3A2D10',
  danger: '#FF9A90',
  'danger-soft': '#43201D',
  info: '#9CC1FF',
  'info-soft': '#1A2C4A',
  violet: '#C5B0F7',
  'violet-soft': '#2D2448',
};

export const palettes = { light, dark };

/** The logo keeps its colours in both themes. */
export const logoColors = {
  ground: light.primary,
  leftPage: '#FFFFFF',
  rightPage: '#BFE3D2',
  head: light.accent,
};

export const radii = { card: 20, hero: 24, control: 14 };

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  heavy: 'PlusJakartaSans_800ExtraBold',
};

export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  display: { fontSize: 44, lineHeight: 50, letterSpacing: -1, weight: 'heavy' },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: 'heavy' },
  subtitle: { fontSize: 23, lineHeight: 29, letterSpacing: -0.4, weight: 'heavy' },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'heavy' },
  body: { fontSize: 15, lineHeight: 21, letterSpacing: 0, weight: 'medium' },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'medium' },
  small: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium' },
  overline: { fontSize: 11, lineHeight: 14, letterSpacing: 0.8, weight: 'heavy' },
} as const;

export type TextVariant = keyof typeof textStyles;

/** A tone pairs a text colour with the tinted ground that it is readable on. */
export const tones = {
  primary: { color: 'primary', background: 'primary-soft' },
  info: { color: 'info', background: 'info-soft' },
  warning: { color: 'warning', background: 'warning-soft' },
  danger: { color: 'danger', background: 'danger-soft' },
  violet: { color: 'violet', background: 'violet-soft' },
  neutral: { color: 'foreground-muted', background: 'surface-muted' },
} as const;

export type Tone = keyof typeof tones;
