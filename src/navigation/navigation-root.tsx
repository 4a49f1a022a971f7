import { DarkTheme, DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { UiProviders } from '@/components/ui-providers';
import { useColors, useThemeName } from '@/theme/theme-provider';

const documentTitle = { enabled: false };

export function NavigationRoot({
  initialState,
  children,
}: {
  initialState?: InitialState;
  children: ReactNode;
}) {
  const colors = useColors();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(() => {
    const { primary, background, surface: card, foreground: text, border, danger: notification } = colors;
    return { ...baseTheme, colors: { primary, background, card, text, border, notification } };
  }, [baseTheme, colors]);
  return (
    <NavigationContainer theme={theme} initialState={initialState} documentTitle={documentTitle}>
      <UiProviders>{children}</UiProviders>
    </NavigationContainer>
  );
}
