import type { ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { Fill } from '../layout';

const hidden = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

/** In a browser, the Tab key would otherwise reach the controls of a tab that is not showing. */
export function TabScene({ current, children }: { current: boolean; children: ReactNode }) {
  return <Fill style={!current && hidden}>{children}</Fill>;
}
