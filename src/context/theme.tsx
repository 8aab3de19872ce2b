import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { createContext, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import type { ThemeChoice } from '@/domain/model';
import { applyAppearance } from '@/services/appearance';
import { PALETTES, type Palette } from '@/theme/palette';

import { useRequired } from './required';

const ThemeContext = createContext<Palette | null>(null);

export function ThemeProvider({
  choice,
  children,
}: PropsWithChildren<{ choice: ThemeChoice }>): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[choice === 'system' ? system : choice];

  useLayoutEffect(() => applyAppearance(choice, palette), [choice, palette]);

  return (
    <ThemeContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      {children}
    </ThemeContext>
  );
}

/** For what stands for paper, which is light in either theme. */
export function OnPaper({ children }: PropsWithChildren): ReactElement {
  return <ThemeContext value={PALETTES.light}>{children}</ThemeContext>;
}

export function usePalette(): Palette {
  return useRequired(ThemeContext);
}
