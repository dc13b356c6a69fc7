import { createContext, use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '@/platform/textScale';

const RoomContext = createContext({ wide: false, narrow: false, textScale: 1, largeText: false });

/** What a layout has to adapt to: a desktop or tablet, a small phone, or enlarged text. */
export const useRoom = () => use(RoomContext);

export function RoomProvider({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  // A large phone on its side is as wide, but has no height to spare.
  const wide = width >= 900 && height >= 500;
  const narrow = width < 360;
  const textScale = useTextScale();
  const room = useMemo(
    () => ({ wide, narrow, textScale, largeText: textScale > 1.25 }),
    [wide, narrow, textScale],
  );
  return <RoomContext value={room}>{children}</RoomContext>;
}
