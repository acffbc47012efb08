import { streetAddress } from '@fleet/domain/address';
import type { Position } from '@fleet/domain/geo';
import { refuse } from '@fleet/domain/refusal';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';

type Geocoding = Pick<App, 'geocoder' | 'log'>;

export async function searchAddresses(_: Actor, { geocoder, log }: App, { q }: { q: string }) {
  try {
    return await geocoder.search(q);
  } catch (err) {
    log.warn({ err }, 'The address search failed');
    return refuse('searchUnavailable');
  }
}

export function findAddress(_: Actor, app: App, position: Position) {
  return nearestAddress(app, position);
}

/** Null when no address is near or the geocoder fails. It uses the pool: call it outside transactions. */
export async function streetAddressAt(app: Geocoding, position: Position) {
  const address = await nearestAddress(app, position);
  return address && streetAddress(address);
}

async function nearestAddress({ geocoder, log }: Geocoding, { lat, lon }: Position) {
  try {
    return await geocoder.reverse(lat, lon);
  } catch (err) {
    log.warn({ err }, 'The address lookup failed');
    return null;
  }
}
