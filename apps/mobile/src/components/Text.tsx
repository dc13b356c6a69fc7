import { Text as NativeText, type TextProps } from 'react-native';
import { typography, usePalette, type Palette, type Tone } from '@/theme';

export type InkColor = Tone | Exclude<keyof Palette, 'tones'>;

export function useInk(color: InkColor): string {
  const { tones, ...colors } = usePalette();
  return color in tones ? tones[color as Tone].text : colors[color as keyof typeof colors];
}

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: InkColor;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props) {
  const ink = { color: useInk(color), textAlign: centered ? 'center' : undefined } as const;
  return <NativeText {...props} style={[typography[variant], ink, style]} />;
}
