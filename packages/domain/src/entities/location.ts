import * as z from 'zod';
import { measure, optional } from './fields';

export const POOR_ACCURACY_METRES = 100;

/** Also reads "27.7° S", as maps and receivers write it. */
function coordinate(limit: number, positive: string, negative: string) {
  const field = optional(measure(-limit, limit));
  const written = new RegExp(`^([^\\s+-]+)\\s*(?:${positive}|(${negative}))$`, 'iu');
  const signed = (text: string) =>
    text
      .replace(/[°º]/, ' ')
      .trim()
      .replace(written, (_, degrees: string, minus) => (minus ? `-${degrees}` : degrees));
  const read = (input: unknown) => (typeof input === 'string' ? signed(input) : input);
  return { ...field, schema: z.preprocess(read, field.schema) };
}

export const point = { lat: coordinate(90, 'N', 'S'), lng: coordinate(180, 'E', 'W') };

export function checkPoint({ lat, lng }: { lat?: number | null; lng?: number | null }) {
  return {
    lat: lat === null && typeof lng === 'number' && 'Enter the latitude too, or leave both empty.',
    lng: lng === null && typeof lat === 'number' && 'Enter the longitude too, or leave both empty.',
  };
}
