import { palettes, tones, type ColorName } from './tokens';

function getLuminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstHex: string, secondHex: string): number {
  const luminances = [getLuminance(firstHex), getLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textAndGroundPairs: [ColorName, ColorName][] = [
  ...Object.values(tones).flatMap(({ color, background }) =>
    ([background, 'surface', 'background'] as const).map((ground): [ColorName, ColorName] => [color, ground]),
  ),
  ['on-primary', 'primary'],
  ['on-accent', 'accent'],
  ['on-hero-muted', 'hero'],
  ['accent', 'hero'],
  ['surface', 'danger'],
  ['primary-soft', 'foreground'],
];

it.each(['light', 'dark'] as const)('gives all text a contrast of 4.5 in the %s theme', (theme) => {
  const palette = palettes[theme];

  expect(
    textAndGroundPairs.filter(([text, ground]) => getContrast(palette[text], palette[ground]) < 4.5),
  ).toEqual([]);
});
