import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from './libraryThemes';
import { dark, light } from './palette';
import { RoomProvider } from './room';
import { PaletteContext } from './usePalette';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? dark : light;
  const theme = useMemo(() => paperTheme(colors), [colors]);
  return (
    <PaletteContext value={colors}>
      <PaperProvider theme={theme}>
        <RoomProvider>{children}</RoomProvider>
      </PaperProvider>
    </PaletteContext>
  );
}
