import { useRef, useState } from 'react';
import { toastFailure } from '@/components';

/** For a button outside a form: a double tap runs once, and a failure shows as a toast. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await action(...args).catch(toastFailure);
    running.current = false;
    setBusy(false);
  }
  return { run, busy };
}
