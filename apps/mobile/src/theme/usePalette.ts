import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { light, type Palette } from './palette';

export const PaletteContext = createContext(light);

export const usePalette = () => use(PaletteContext);

/** Declares styles that use colours, and returns the hook that gives them for the current palette. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T) {
  const sheets = new Map<Palette, T>();
  return function useStyles(): T {
    const colors = usePalette();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
