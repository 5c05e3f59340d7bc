import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '#constants/palettes';

const PaletteContext = createContext(null);

/** Gives the colours for `theme`: 'light', 'dark' or 'system'. */
export function PaletteProvider({ theme, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[theme === 'system' ? systemScheme : theme];
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette() {
  return useContext(PaletteContext);
}
