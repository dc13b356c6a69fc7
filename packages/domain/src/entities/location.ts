import { measure, optional } from './fields';

export const POOR_ACCURACY_METRES = 100;

export const point = { lat: optional(measure(-90, 90)), lng: optional(measure(-180, 180)) };

export function checkPoint({ lat, lng }: { lat?: number | null; lng?: number | null }) {
  return {
    lat: lat === null && typeof lng === 'number' && 'Enter the latitude too, or leave both empty.',
    lng: lng === null && typeof lat === 'number' && 'Enter the longitude too, or leave both empty.',
  };
}
