import { addressLines, toAddress } from '@fleet/domain/address';
import { storeAddresses } from '@fleet/server/features/geocoder/store-addresses';
import { expect } from 'vitest';
import { FakeGeocoder } from '../fakes/geocoder';
import { centre, offset } from '../support/seeder';
import { refusal, test } from '../support/server-test';

async function geocoderOf(server, addresses) {
  await storeAddresses(
    server.app.db,
    addresses.map((reading) => ({ reading })),
    {},
  );
  const { search, reverse } = (await server.signedIn('operator')).api.geocoder;
  return { search, reverse };
}

test('search forgives case, accents, abbreviations and a typo', async ({ server }) => {
  const places = [
    { street: 'Işıklı Çeşme Sokağı', housenumber: '12A', city: 'İstanbul' },
    { street: 'Işıklı Çeşme Sokağı', housenumber: '12', city: 'İstanbul' },
    { street: '1234. Sokak', housenumber: '5', city: 'İzmir' },
    { street: '1235. Sokak', housenumber: '5', city: 'İzmir' },
    { street: 'Friedrichstraße', housenumber: '151', city: 'Berlin' },
    { street: 'Friedrichstraße', housenumber: '151', city: 'Bad Honnef' },
    { street: 'N Tower Rd', housenumber: '7080' },
    { street: 'N Tower Ave', housenumber: '7080' },
    { street: 'Søndre gate', housenumber: '2-4' },
    { street: 'Main Street', housenumber: '3' },
    { name: 'Sample Park', street: 'Sample Street', city: 'Sampletown' },
  ];
  const geocoder = await geocoderOf(
    server,
    places.map((place, north) => toAddress(offset({ north }), place)),
  );
  const found = async (q) =>
    (await geocoder.search.query({ q })).map((each) => addressLines(each).join(', '));

  for (const q of ['isikli cesme', 'IŞIKLI ÇEŞME', 'ışıklı çeşme sk. 12a']) {
    expect(await found(q), q).toContain('Işıklı Çeşme Sokağı 12A, İstanbul');
  }
  const best = {
    'ışıklı çeşme sk. 12a': 'Işıklı Çeşme Sokağı 12A, İstanbul',
    'Isikli Cesme Sok. No:12/A': 'Işıklı Çeşme Sokağı 12A, İstanbul',
    'isikli cesme 12': 'Işıklı Çeşme Sokağı 12, İstanbul',
    'isikli cemse 12': 'Işıklı Çeşme Sokağı 12, İstanbul',
    '1235 sk 5': '1235. Sokak 5, İzmir',
    'friedrich str 151, 10117 berlin': 'Friedrichstraße 151, Berlin',
    'Freidrichstrasse 151 Bad Honnef': 'Friedrichstraße 151, Bad Honnef',
    '7080 N Tower Road': 'N Tower Rd 7080',
    '7080 tower avenue': 'N Tower Ave 7080',
    'sondre gate 2-4': 'Søndre gate 2-4',
    'mian street 3': 'Main Street 3',
    'sample pa': 'Sample Park, Sample Street, Sampletown',
  };
  for (const [q, address] of Object.entries(best))
    expect.soft((await found(q))[0], q).toBe(address);
  for (const q of ['', '%', 'xylophone street', "'; drop table addresses; --"]) {
    expect.soft(await found(q), q).toEqual([]);
  }
});

test('reverse gives the nearest street address in metres, within 250 m', async ({ server }) => {
  // This far north, the house to the east is nearer in metres and further in degrees.
  const here = { lat: 60.17, lon: 24.94 };
  const east = toAddress(offset({ east: 70 }, here), { street: 'East Street', housenumber: '1' });
  const north = toAddress(offset({ north: 100 }, here), { street: 'North Street' });
  const statue = toAddress(offset({ north: -20 }, here), { name: 'Statue' });
  const { reverse } = await geocoderOf(server, [north, east, statue]);

  expect(await reverse.query(here)).toEqual(east);
  expect(await reverse.query(offset({ north: -260 }, here))).toEqual(statue);
  expect(await reverse.query(offset({ north: 345 }, here))).toEqual(north);
  expect(await reverse.query(offset({ north: 355 }, here))).toBeNull();
});

test('when the geocoder fails, search says so and the address is left empty', async ({ start }) => {
  const server = await start({
    ports: { geocoder: Object.assign(new FakeGeocoder(), { failing: true }) },
  });
  const { geocoder } = (await server.signedIn('operator')).api;

  await expect(geocoder.search.query({ q: 'park' })).rejects.toThrow('Search unavailable');
  expect(await geocoder.reverse.query(centre)).toBeNull();
  await expect(geocoder.search.query({ q: 'a'.repeat(201) })).rejects.toMatchObject(
    refusal('tooLong'),
  );
});
