import { useWindowDimensions, type TextStyle } from 'react-native';

/** How much larger than usual the user has asked text to be. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A phone enlarges text by itself. */
export const scaleText = (style: TextStyle, _most?: number | null): TextStyle => style;
