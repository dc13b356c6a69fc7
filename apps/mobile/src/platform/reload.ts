import type { InitialState, NavigationState } from '@react-navigation/native';

/** A phone has no reload: after it is closed, the app starts on Home. */
export const screensBeforeReload = (): InitialState | undefined => undefined;

export function rememberScreens(_tabs?: NavigationState): void {}
