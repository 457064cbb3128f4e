import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import palettes from './colors.json';

export type Palette = typeof palettes.light;
export type ColorToken = keyof Palette;

const PaletteContext = createContext<Palette>(palettes.light);

export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** Returns the current theme's colors, for props that cannot take a class name. */
export function useColors(): Palette {
  return use(PaletteContext);
}
