const RELOAD_GRACE_MS = 700;

let held: Promise<void> | undefined;

/** Only one tab can open the database. A second one waits here until the first is closed. */
export async function becomeOnlyInstance(onWaiting: () => void): Promise<void> {
  held ??= new Promise((resolve, reject) => {
    const holdUntilClosed = () => new Promise(() => resolve());
    navigator.locks.request('ngo-management', holdUntilClosed).catch(reject);
  });
  const timer = setTimeout(onWaiting, RELOAD_GRACE_MS);
  await held.finally(() => clearTimeout(timer));
}
