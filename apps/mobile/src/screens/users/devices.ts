import { DAY, devicesReply } from '@ngo/domain';
import type { Line } from '@/components';
import { formatAgo } from '@/format';
import type { ServerApi } from '@/hooks';
import { t } from '@/i18n';

const text = t.users.devices;
const SILENT_AFTER = 3 * DAY;

/** The most recently synced comes first. */
export async function fetchDevices(api: ServerApi) {
  const { devices } = await api.call('GET', '/devices', { reply: devicesReply });
  return devices.sort((a, b) => Date.parse(b.last_sync_at) - Date.parse(a.last_sync_at));
}

type Device = Awaited<ReturnType<typeof fetchDevices>>[number];

export const isSilent = ([latest]: Device[], now: number) =>
  !!latest && now - Date.parse(latest.last_sync_at) > SILENT_AFTER;

/** How one device stands, or all of a user's together. */
export function deviceLines(devices: Device[], now: number): Line[] {
  const [latest] = devices;
  const total = (count: 'unsent' | 'rejected') =>
    devices.reduce((sum, device) => sum + device[count], 0);
  return [
    [text.lastSync, latest ? formatAgo(latest.last_sync_at, now) : text.never],
    [text.unsent, latest && total('unsent')],
    [text.rejected, total('rejected') || null],
  ];
}
