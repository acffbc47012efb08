import { expect } from 'vitest';
import { causesOf, counted, geoJson, upload, zip } from '../support/files';
import { centre, offset, square } from '../support/seeder';
import { test as base } from '../support/server-test';

const test = base.extend({
  unit: async ({ server }, use) => use(await server.seed.unit()),
  lead: async ({ server, unit }, use) => use(await server.signedIn('lead', [unit])),
  load: ({ server, lead, unit }, use) =>
    use((file, options) => upload(server, lead, 'zones', file, { unitId: unit.id, ...options })),
});

const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });
const ringOf = (middle, radiusM) => square(middle, radiusM).coordinates[0];
const [outer, hole, island] = [
  ringOf(centre, 2000),
  ringOf(centre, 500),
  ringOf(offset({ east: 5000 }), 500),
];

test('every format gives the same zone, so each after the first changes nothing', async ({
  lead,
  load,
}) => {
  const geometry = { type: 'MultiPolygon', coordinates: [[outer, hole], [island]] };
  const named = (name) => geoJson([name, geometry]);
  expect(await load(named('Çarşı'), { dryRun: true })).toMatchObject({
    zones: [{ name: 'Çarşı', geometry }],
  });
  expect(await load(named('Çarşı'))).toMatchObject(counted({ added: 1 }));

  const boundary = (ring, n) => {
    const tag = n ? 'innerBoundaryIs' : 'outerBoundaryIs';
    const corners = ring.map((corner) => `${corner.join(', ')},0`).join('\n');
    return `<${tag}><LinearRing><coordinates>${corners}</coordinates></LinearRing></${tag}>`;
  };
  const kml = `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Folder><name>City</name>
    <Placemark><name>Çarşı</name><MultiGeometry><Point><coordinates>29,41</coordinates></Point>
    ${geometry.coordinates.map((rings) => `<Polygon>${rings.map(boundary).join('')}</Polygon>`).join('')}
    </MultiGeometry></Placemark></Folder></kml>`;
  const geography = `{"name":"Çarşı","geography_json":${named('0')}}`;
  const files = {
    GeoJSON: named('ÇARŞı'),
    'GeoJSON in UTF-16': Buffer.from(`\uFEFF${named('Çarşı')}`, 'utf16le'),
    KML: kml,
    KMZ: zip({ 'doc.kml': kml }),
    'GBFS 2': `{"data":{"geofencing_zones":${named('Çarşı')}}}`,
    'GBFS 3': `{"data":{"geofencing_zones":${named([{ text: 'Çarşı', language: 'tr' }])}}}`,
    'MDS 1': `{"data":{"geographies":[${geography}]}}`,
    'MDS 2': `{"geographies":[${geography}]}`,
  };
  for (const [format, file] of Object.entries(files)) {
    expect(await load(file), format).toMatchObject(counted({ unchanged: 1 }));
  }
  const [zone, ...others] = await lead.api.zones.list.query();
  expect([zone, ...others]).toMatchObject([{ name: 'Çarşı', geometry, createdBy: lead.id }]);

  await lead.api.zones.delete.mutate({ id: zone.id });
  for (const [format, file] of Object.entries(files).slice(1)) {
    expect((await load(file, { dryRun: true })).zones, format).toEqual([
      { name: 'Çarşı', geometry },
    ]);
  }
});

test('each bad zone is named with its reason, and the good ones are imported', async ({
  lead,
  load,
}) => {
  const bowTie = polygon([outer[0], outer[2], outer[1], outer[3]]);
  const { refused } = await load(
    geoJson(
      ['Nowhere', null],
      ['Blank', polygon()],
      ['Depot', { type: 'Point', coordinates: [29, 41] }],
      ['Crosses itself', bowTie],
    ),
  );
  expect(causesOf(refused)).toEqual([
    [1, 'Nowhere', 'shapeMissing'],
    [2, 'Blank', 'shapeEmpty'],
    [3, 'Depot', 'shapeNotAnArea'],
  ]);
  expect(await lead.api.zones.list.query()).toMatchObject([{ name: 'Crosses itself' }]);
});

test('a vehicle in a hole is outside, in either winding, with or without heights', async ({
  server,
  unit,
  lead,
  load,
}) => {
  const place = (position) => server.seed.vehicle(undefined, { ...position, unitId: unit.id });
  const [inHole, inRing] = [await place(centre), await place(offset({ north: 1000 }))];
  const zoneOf = async ({ id }) => (await lead.api.vehicles.get.query({ id })).zoneId;
  const raised = (ring) => ring.map((corner) => [...corner, 35]);

  for (const flat of [
    [outer, hole],
    [outer, hole.toReversed()],
    [outer.toReversed(), hole],
  ]) {
    for (const rings of [flat, flat.map(raised)]) {
      await load(geoJson(['Ring', polygon(...rings)]));
      const [{ id }] = await lead.api.zones.list.query();
      expect([await zoneOf(inHole), await zoneOf(inRing)]).toEqual([null, id]);
      await lead.api.zones.delete.mutate({ id });
    }
  }
});

test('swapped axes are shown far from the fleet, said so, and never put right unasked', async ({
  server,
  unit,
  load,
}) => {
  await server.seed.vehicle(await server.seed.zone(unit, { name: 'Old Town' }));
  const swapped = polygon(outer.map((corner) => corner.toReversed()));
  const file = geoJson(
    ['Swapped', swapped],
    ['Ankara', square({ lat: 39.93, lon: 32.86 })],
    ['Island', polygon(island)],
  );
  const preview = await load(file, { dryRun: true });
  expect(causesOf(preview.warnings)).toEqual([
    [1, 'Swapped', 'zoneLooksSwapped'],
    [2, 'Ankara', 'zoneFarAway'],
  ]);
  expect(preview.warnings[0].refusal.message).toMatch(/17\d\d km from your fleet.*swapped/);
  expect(preview.zones[0].geometry).toEqual(swapped);
  expect(preview.fleetAt).toEqual({ lat: 41, lon: 29 });

  const { refused } = await load(geoJson(['Old Town', swapped]));
  expect(causesOf(refused)).toEqual([[1, 'Old Town', 'zoneWouldMove']]);
});

test('a new edition reshapes zones by name, and a shape with no name replaces nothing', async ({
  lead,
  load,
}) => {
  const [a, b, c, d, e] = [100, 200, 300, 400, 500].map((radiusM) => square(centre, radiusM));
  await load(geoJson(['Park', a], ['Park', b], [undefined, c]));
  const edition = geoJson([undefined, d], ['Park', b], ['Park', e]);
  expect(await load(edition)).toMatchObject(counted({ added: 1, changed: 1, unchanged: 1 }));
  expect(await load(edition)).toMatchObject(counted({ unchanged: 3 }));
  expect((await lead.api.zones.list.query()).map(({ name, geometry }) => [name, geometry])).toEqual(
    [
      ['Park', e],
      ['Park', b],
      ['Zone 1', c],
      ['Zone 2', d],
    ],
  );
});

test('a lead imports only into their units, and not over the zones of others', async ({
  server,
  lead,
  load,
}) => {
  const others = await server.seed.district();
  const file = geoJson(['Grab', polygon(hole)], ['Island', polygon(island)]);
  expect((await load(file, { unitId: others.unit.id })).refusal.code).toBe('notFound');

  const claimed = file.replaceAll('"name"', `"fleetUnit":"${others.unit.name}","name"`);
  expect(causesOf((await load(claimed)).refused)).toEqual([[1, 'Grab', 'zoneOverlapsOthers']]);
  expect(await lead.api.zones.list.query()).toMatchObject([{ name: 'Island' }]);
  for (const kind of ['vehicles', 'staff']) {
    expect((await upload(server, lead, kind, '')).refusal.code).toBe('adminsOnly');
  }
});

test('a file that is projected, damaged or past a limit is refused whole', async ({ load }) => {
  const inMetres = polygon(outer.map((corner) => corner.map((degrees) => degrees * 111_000)));
  expect((await load(geoJson(['Survey', inMetres]))).message).toMatch(
    /is projected.*must be WGS 84/,
  );

  const withCorners = (count) => geoJson(['Coast', polygon(Array(count).fill([29, 41]))]);
  const files = [
    ['name,lat,lon', 'fileNotZones'],
    ['<html></html>', 'fileNotZones'],
    ['<kml><Placemark>', 'fileDamaged'],
    ['<!DOCTYPE kml [<!ENTITY a "b">]><kml><Placemark>&a;</Placemark></kml>', 'fileDamaged'],
    ['<Folder>'.repeat(10_000), 'fileTooIntricate'],
    [`{"features":${'['.repeat(10_000)}`, 'tooDeep'],
    [geoJson(...Array(5001).fill(['Park', null])), 'fileTooManyEntries'],
    [withCorners(500_001), 'fileTooManyCorners'],
  ];
  for (const [file, code] of files) expect(await load(file)).toMatchObject({ refusal: { code } });
  expect(causesOf((await load(withCorners(100_001))).refused)).toEqual([
    [1, 'Coast', 'shapeTooDetailed'],
  ]);
});
