// Crashlytics has no browser build.
export function startCrashReports(): void {}
export function reportError(_code: string): void {}
export function reportException(_error: unknown): void {}
