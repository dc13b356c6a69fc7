import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { scaleText } from '@/platform/textScale';
import { typography, usePalette, type Palette, type Tone } from '@/theme';

export type InkColor = Tone | Exclude<keyof Palette, 'tones'>;

export function useInk(color: InkColor): string {
  const { tones, ...colors } = usePalette();
  return color in tones ? tones[color as Tone].text : colors[color as keyof typeof colors];
}

/** Titles start large, so they stop growing at the size that body text has at 200%. */
const LARGEST_TITLE = 32;

export const GrowthLimit = createContext<number | undefined>(undefined);

/** For bars that never scroll away. Their text grows less, to leave room for the content. */
export function Pinned({ children }: { children: ReactNode }) {
  return <GrowthLimit value={1.35}>{children}</GrowthLimit>;
}

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: InkColor;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props) {
  const type = typography[variant];
  const pinned = use(GrowthLimit);
  const own = type.fontSize > typography.body.fontSize ? LARGEST_TITLE / type.fontSize : undefined;
  const most = props.maxFontSizeMultiplier ?? pinned ?? own;
  const ink = { color: useInk(color) };
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={most}
      style={[scaleText(type, most), styles.text, centered && styles.centered, ink, style]}
    />
  );
}

const styles = StyleSheet.create({
  // A name in a right-to-left script stays in line with its neighbours, and a long word breaks.
  text: { textAlign: 'left', minWidth: 0 },
  centered: { textAlign: 'center' },
});
