import { toAddress } from '@fleet/domain/address';
import type { Geocoder } from '@fleet/server/ports';

const samplePark = toAddress(
  { lat: 41.012, lon: 28.976 },
  { name: 'Sample Park', street: 'Sample Street', housenumber: '1', city: 'Sampletown' },
);

/** Gives the same records whatever is asked, or fails while `failing` is set. */
export class FakeGeocoder implements Geocoder {
  failing = false;

  constructor(private readonly records = [samplePark]) {}

  async search() {
    if (this.failing) throw new Error('The geocoder is down');
    return this.records;
  }

  async reverse() {
    return (await this.search())[0] ?? null;
  }
}
