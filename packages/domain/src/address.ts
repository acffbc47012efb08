import { z } from 'zod';
import { text } from './fields';
import type { Position } from './geo';

export interface AddressFields {
  name?: string;
  street?: string;
  housenumber?: string;
  city?: string;
}

/** A GeoJSON feature. It has a name or a street, or both. */
export interface Address {
  type: 'Feature';
  geometry: { type: 'Point'; coordinates: [lon: number, lat: number] };
  properties: AddressFields;
}

/** Further than this from every address, a place has none. */
export const addressReachM = 250;

const maxAddressQueryLength = 200;
export const addressSearch = z.object({ q: text(maxAddressQueryLength) });

export function toAddress({ lat, lon }: Position, properties: AddressFields): Address {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

export function positionOf({ geometry }: Address): Position {
  const [lon, lat] = geometry.coordinates;
  return { lat, lon };
}

/** What to look for at the kerb: "Sample Street 12", or the name of a place that has no street. */
export function streetAddress({ properties: { name, street, housenumber } }: Address): string {
  return street ? [street, housenumber].filter(Boolean).join(' ') : (name ?? '');
}

/** From the most to the least exact: "Sample Park", "Sample Street 12", "Sampletown". */
export function addressLines(address: Address): string[] {
  const { name = '', city = '' } = address.properties;
  return [...new Set([name, streetAddress(address), city])].filter(Boolean);
}
