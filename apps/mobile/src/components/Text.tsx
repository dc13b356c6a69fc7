import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { usePalette, type Palette, type Tone } from '@/theme';
import { useType, type Variant } from './textSize';

export type InkColor = Tone | Exclude<keyof Palette, 'tones'>;

export function useInk(color: InkColor): string {
  const { tones, ...colors } = usePalette();
  return color in tones ? tones[color as Tone].text : colors[color as keyof typeof colors];
}

interface Props extends TextProps {
  variant?: Variant;
  color?: InkColor;
  centered?: boolean;
}

export function Text({
  variant,
  color = 'text',
  centered,
  style,
  maxFontSizeMultiplier,
  ...props
}: Props) {
  const { type, allowFontScaling } = useType(variant, maxFontSizeMultiplier);
  const ink = { color: useInk(color) };
  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      {...props}
      style={[type, styles.text, centered && styles.centered, ink, style]}
    />
  );
}

const styles = StyleSheet.create({
  // A name in a right-to-left script stays in line with its neighbours, and a long word breaks.
  text: { textAlign: 'left', minWidth: 0 },
  centered: { textAlign: 'center' },
});
