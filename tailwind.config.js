const { palettes, radii } = require('./src/theme/tokens');

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: Object.fromEntries(Object.entries(radii).map(([name, radius]) => [name, `${radius}px`])),
    },
  },
};
