import { MINUTE } from '@ngo/domain';
import { useEffect, useState } from 'react';
import { useSession } from '@/context/session';

/** The true time and the organization's day, kept fresh while a screen stays open. */
export function useNow() {
  const { workspace } = useSession();
  const [, tick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => tick((count) => count + 1), MINUTE / 2);
    return () => clearInterval(timer);
  }, []);
  return { now: workspace.now(), today: workspace.today() };
}
