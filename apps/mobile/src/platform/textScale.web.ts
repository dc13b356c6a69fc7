import type { TextStyle } from 'react-native';

// react-native-web sets text in pixels, which ignore the browser's font size setting.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => scale;

export function scaleText(style: TextStyle, most?: number | null): TextStyle {
  const { fontSize = 0, lineHeight = 0 } = style;
  const factor = Math.min(scale, most || scale);
  return { ...style, fontSize: fontSize * factor, lineHeight: lineHeight * factor };
}
