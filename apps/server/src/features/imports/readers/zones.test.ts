import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readZones } from './zones';

const ring = [
  [28.9, 41],
  [29, 41],
  [29, 41.1],
  [28.9, 41],
];
const triangle = { type: 'Polygon', coordinates: [ring] };
const feature = (properties, geometry = triangle) => ({ type: 'Feature', properties, geometry });
const collection = (...features) => ({ type: 'FeatureCollection', features });
const read = (json) => readZones(Buffer.from(JSON.stringify(json)));

test('each bad zone is named with its reason, and the good ones are read', async () => {
  const inMetres = ring.map((corner) => corner.map((degrees) => degrees * 100_000));
  const { rows, refused } = await read(
    collection(
      feature({ name: 'Nowhere' }, null),
      feature({ name: 'Old Town' }),
      feature({ name: 'Blank' }, { type: 'MultiPolygon', coordinates: [] }),
      feature({ name: 'Depot' }, { type: 'Point', coordinates: [29, 41] }),
      feature({ name: 'Survey' }, { type: 'Polygon', coordinates: [inMetres] }),
      null,
    ),
  );

  expect(rows).toEqual([{ number: 2, name: 'Old Town', geometry: triangle }]);
  expect(refused.map(({ number, name, refusal }) => [number, name, refusal.code])).toEqual([
    [1, 'Nowhere', 'shapeMissing'],
    [3, 'Blank', 'shapeEmpty'],
    [4, 'Depot', 'shapeNotAnArea'],
    [5, 'Survey', 'shapeProjected'],
    [6, undefined, 'shapeMissing'],
  ]);
});

test.each([
  [{ boro_name: 'Queens', NAME: ' Astoria ' }, 'Astoria'],
  [{ display_name: 'Üsküdar, İstanbul, Türkiye' }, 'Üsküdar'],
  [{ name: '', DistrictName: 'Mitte' }, 'Mitte'],
  [{ name: 'Old\r\nTown\0' }, 'Old Town'],
  [{ name: '\u001b[32mOld Town\u001b[0m' }, 'Old Town'],
  [{ zone: 7 }, '7'],
  [{ name: [{ text: 'Marais', language: 'fr' }] }, 'Marais'],
  [null, undefined],
])('the properties %j name the zone %s', async (properties, name) => {
  expect((await read(collection(feature(properties)))).rows).toMatchObject([{ name }]);
});

test('a single feature, a bare shape and a byte order mark are all read', async () => {
  const marked = readZones(Buffer.from(`\uFEFF${JSON.stringify(triangle)}`));
  for (const reading of [read(feature({})), read(triangle), marked]) {
    expect((await reading).rows).toMatchObject([{ geometry: triangle }]);
  }
});

test('a type in another case, and quoted numbers, are read as meant', async () => {
  const loose = { type: ' POLYGON', coordinates: [ring.map((corner) => corner.map(String))] };
  expect((await read(feature({}, loose))).rows).toMatchObject([{ geometry: triangle }]);
});

test.each([
  ['fileHasNoEntries', Buffer.from('\n')],
  ['fileNotJson', Buffer.from('{"type":')],
  ['fileNotUtf8', Buffer.from(JSON.stringify(feature({ name: 'Köln' })), 'latin1')],
  ['fileNotZones', Buffer.from('{"type":"Topology"}')],
  ['fileHasNoEntries', Buffer.from(JSON.stringify(collection()))],
])('a whole file is refused as %s', async (code, bytes) => {
  expect(await readZones(bytes)).toMatchObject({ code });
});

test('whatever a feature holds, it is either read or refused', async () => {
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), fc.jsonValue(), async (one, other) => {
      const shape = { type: 'Polygon', coordinates: other };
      const { rows, refused } = await read(
        collection(one, feature(one, other), feature(one, shape)),
      );
      expect(rows.length + refused.length).toBe(3);
    }),
  );
});
