import type { ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { Fill } from './layout';

/** In a browser, the Tab key would otherwise reach controls that are not showing. */
export const outOfSight = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

/** A tab or a screen. It keeps its layout, and so its place in a list, while another is showing. */
export function Scene({ current, children }: { current: boolean; children: ReactNode }) {
  return <Fill style={!current && outOfSight}>{children}</Fill>;
}
