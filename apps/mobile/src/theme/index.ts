export { default as brand } from './brand.json';
export { navigationTheme } from './libraryThemes';
export { onIndigo, type Palette, type Tone } from './palette';
export { useRoom } from './room';
export { ThemeProvider } from './ThemeProvider';
export * from './tokens';
export { useAppFonts } from './useAppFonts';
export { makeStyles, PaletteContext, usePalette } from './usePalette';
