import type { Position } from '@fleet/domain/geo';
import type { TravelMode } from '@fleet/domain/route';

/** Apple's links have no flag for a bicycle. Without one, Maps uses the person's own choice. */
const appleFlags: Record<TravelMode, string> = { van: '&dirflg=d', bicycle: '', foot: '&dirflg=w' };
const googleModes: Record<TravelMode, string> = {
  van: 'driving',
  bicycle: 'bicycling',
  foot: 'walking',
};

export function directionsLink(platform: string, { lat, lon }: Position, mode: TravelMode): string {
  // `toFixed` writes a decimal point in every locale, and never an exponent.
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${point}${appleFlags[mode]}`;
  // Every maps app on Android takes this intent.
  if (platform === 'android') return `geo:${point}?q=${point}`;
  return `https://www.google.com/maps/dir/?api=1&destination=${point}&travelmode=${googleModes[mode]}`;
}
