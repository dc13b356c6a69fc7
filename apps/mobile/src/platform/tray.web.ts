import { hideToast, LONG_TOAST, toast } from '@/components/feedback/toast';
import type { Push, Tray } from '@/notifications/types';

const listeners = new Set<(requestId: string) => void>();
/** The first is on screen. A toast replaces the one before it, so the rest wait their turn. */
let queue: Push[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function showFirst() {
  const [push] = queue;
  if (!push) return;
  const onPress = () => listeners.forEach((listener) => listener(push.requestId));
  toast(push.message, { tone: 'info', onPress });
  timer = setTimeout(() => {
    queue.shift();
    showFirst();
  }, LONG_TOAST);
}

export const tray: Tray = {
  askPermission: async () => true,
  async show(push) {
    if (queue.push(push) === 1) showFirst();
  },
  onTap(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  async clear() {
    if (queue.length > 0) hideToast();
    clearTimeout(timer);
    queue = [];
  },
};
