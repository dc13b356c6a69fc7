import Constants from 'expo-constants';

type Firebase = typeof import('@react-native-firebase/crashlytics');

type Hermes = { HermesInternal?: { enablePromiseRejectionTracker?: (options: object) => void } };

const CODE = /^[a-z][a-z0-9_.:]{0,39}$/i;
const FRAME = /^\s+at .*:\d+:\d+\)?$/;

let record: ((error: Error) => void) | undefined;

/** Keeps an error's kind and stack frames. Its message and properties may hold names or tokens. */
function scrub(error: unknown): Error {
  const known = error instanceof Error;
  const clean = new Error(known && CODE.test(error.name) ? error.name : 'UnknownError');
  const lines = known ? (error.stack ?? '').replace(error.message, '').split('\n') : [];
  clean.stack = [`Error: ${clean.message}`, ...lines.filter((line) => FRAME.test(line))].join('\n');
  return clean;
}

function send(error: Error): void {
  try {
    record?.(error);
  } catch {
    // A report that cannot be made is dropped.
  }
}

/** Does nothing in a build without Firebase files, where the native module is not linked. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.hasCrashReports) return;
  const firebase: Firebase = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  record = (error) => firebase.recordError(crashlytics, error);
  if (__DEV__) return;

  // Crashlytics has just installed its own handler, which would send the message as it is.
  const handler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => handler(scrub(error), fatal));
  (globalThis as Hermes).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id: number, error: unknown) => reportException(error),
  });
}

/** Reports a non-fatal failure by its code alone. */
export function reportError(code: string): void {
  send(new Error(CODE.test(code) ? code : 'unknown_failure'));
}

export function reportException(error: unknown): void {
  send(scrub(error));
}
