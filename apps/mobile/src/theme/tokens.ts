import { Platform, type TextStyle, type ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { card: 12, sheet: 20, round: 999 } as const;
export const touchTarget = 48;
export const headerHeight = 56;
export const shadow = '0 1px 3px rgba(17, 24, 39, 0.12)';
export const raisedShadow = '0 4px 12px rgba(17, 24, 39, 0.28)';

/** Fills a phone, and is a centred column on a desktop. */
export const column = { width: '100%', maxWidth: 880, alignSelf: 'center' } satisfies ViewStyle;

const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family('Inter_400Regular'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
