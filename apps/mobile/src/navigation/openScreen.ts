import { CommonActions, createNavigationContainerRef } from '@react-navigation/native';
import type { ParamListBase } from '@react-navigation/native';
import type { StackParams } from './routes';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

let waiting: (() => void) | undefined;

/** Opens a screen from outside one, as a notification does. At launch it waits for the tabs. */
export function openScreen<Name extends keyof StackParams>(name: Name, params: StackParams[Name]) {
  waiting = () => navigationRef.dispatch(CommonActions.navigate(name, params));
  if (navigationRef.isReady()) openWaitingScreen();
}

export function openWaitingScreen(): void {
  waiting?.();
  waiting = undefined;
}
