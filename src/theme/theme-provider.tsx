import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

import { palettes, type Palette } from './tokens';

export type ThemeName = keyof typeof palettes;

const ThemeContext = createContext<ThemeName>('light');

function createColorVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([name, hex]) => {
    const channels = [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16));
    return [`--color-${name}`, channels.join(' ')];
  });
  return vars(Object.fromEntries(entries));
}

const colorVariables = {
  light: createColorVariables(palettes.light),
  dark: createColorVariables(palettes.dark),
};

export function ThemeProvider({ theme, children }: { theme: ThemeName; children: ReactNode }) {
  return (
    <ThemeContext value={theme}>
      <View className="flex-1 bg-background" style={colorVariables[theme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

/** For props and libraries that take a colour value instead of a class name. */
export function useColors(): Palette {
  return palettes[useThemeName()];
}
