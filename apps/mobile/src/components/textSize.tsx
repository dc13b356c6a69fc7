import { createContext, use, type ReactNode } from 'react';
import { systemScalesText } from '@/platform/textScale';
import { typography, useRoom } from '@/theme';

export type Variant = keyof typeof typography;

/** Titles start large, so they stop growing at the size that body text has at 200%. */
const LARGEST_TITLE = 32;

export const GrowthLimit = createContext<number | undefined>(undefined);

/** For bars that never scroll away. Their text grows less, to leave room for the content. */
export function Pinned({ children }: { children: ReactNode }) {
  return <GrowthLimit value={1.35}>{children}</GrowthLimit>;
}

/** A variant at the user's text size, enlarged by at most `most`. */
export function useType(variant: Variant = 'body', most?: number | null) {
  const type = typography[variant];
  const { textScale } = useRoom();
  const pinned = use(GrowthLimit);
  const isTitle = type.fontSize > typography.body.fontSize;
  const scale = Math.min(
    textScale,
    most ?? pinned ?? (isTitle ? LARGEST_TITLE / type.fontSize : textScale),
  );
  if (systemScalesText && scale === textScale) return { type, allowFontScaling: true };
  // Android's own `maxFontSizeMultiplier` limits the letters but not the height of their lines.
  const size = { fontSize: type.fontSize * scale, lineHeight: type.lineHeight * scale };
  return { type: { ...type, ...size }, allowFontScaling: false };
}
