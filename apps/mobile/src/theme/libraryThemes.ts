import type { Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { dark, type Palette } from './palette';
import { fonts } from './tokens';

export function paperTheme(colors: Palette): MD3Theme {
  const base = colors === dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primary,
      onPrimaryContainer: colors.onPrimary,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.tint,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.fieldBorder,
      outlineVariant: colors.border,
      error: colors.tones.danger.text,
      backdrop: colors.backdrop,
      elevation: { ...base.colors.elevation, level2: colors.card, level3: colors.card },
    },
  };
}

export function navigationTheme(colors: Palette): Theme {
  // Each weight is a family of its own, so none may be thickened again.
  const font = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });
  return {
    dark: colors === dark,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.tones.danger.text,
    },
    fonts: {
      regular: font(fonts.regular),
      medium: font(fonts.semibold),
      bold: font(fonts.bold),
      heavy: font(fonts.bold),
    },
  };
}
