// A closed browser tab runs nothing, so the browser app syncs only while it is open.

export function defineBackgroundTask(): void {}

export async function scheduleBackgroundTask(): Promise<void> {}
