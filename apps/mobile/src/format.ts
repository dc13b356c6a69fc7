import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { parseISO } from 'date-fns/parseISO';
import { MINUTE } from '@ngo/domain';
import { t } from '@/i18n';

/** A `YYYY-MM-DD` day, or the day of a timestamp on this device, as "25 Mar 1990". */
export const formatDay = (day: string) => format(parseISO(day), 'd MMM yyyy');

export const formatMoment = (moment: string | number) =>
  format(new Date(moment), 'd MMM yyyy, HH:mm');

export function formatAgo(moment: string | number, now: number): string {
  const time = new Date(moment).getTime();
  return now - time < MINUTE
    ? t.common.justNow
    : formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}

export const formatMoney = (amount: number, currency: string) =>
  amount.toLocaleString(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
    maximumFractionDigits: 3,
  });

/** Null for a record without a location. */
export const formatPoint = ({ lat, lng }: { lat: number | null; lng: number | null }) =>
  lat === null ? null : `${lat}, ${lng}`;
