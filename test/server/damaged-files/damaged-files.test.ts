/** Seeded. Each file goes all the way into PostgreSQL, which refuses some text that parsers take. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isRefusal } from '@fleet/domain/refusal';
import { authenticate } from '@fleet/server/core/sessions';
import { importAddresses } from '@fleet/server/features/geocoder/import-addresses';
import { readGbfsVehicles } from '@fleet/server/features/imports/readers/gbfs-vehicles';
import { importUpload } from '@fleet/server/features/imports/service';
import { importArea } from '@fleet/server/features/routes/import-area';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import * as samples from './samples';

let server;
let admin;

beforeAll(async () => {
  server = await startTestServer();
  await server.seed.unit({ name: 'Centre' });
  admin = await authenticate(server.app, (await server.signedIn('admin')).token);
});

afterAll(() => server.stop());

async function saved(name, bytes) {
  const path = join(server.env.DATA_DIR, name);
  await writeFile(path, bytes);
  return path;
}

/** What an earlier file left would keep this one's rows from being written. */
const forgetImports = `
  update vehicles set retired_at = now() where retired_at is null;
  update staff set email = id || '@earlier.example' where email not like '%@earlier.example';
  delete from zones`;

const upload = (kind) => async (bytes) => {
  await sql.raw(forgetImports).execute(server.app.db);
  return importUpload(admin, server.app, { kind, bytes, unitId: '1' });
};
const addresses = async (bytes) => importAddresses(server.app.db, await saved('addresses', bytes));
const area = (name) => async (bytes) =>
  importArea(server.app, await saved(name, bytes), { dryRun: true });

const oddWords = fc.constantFrom(
  ...[
    '',
    '0',
    '-1',
    '90',
    '-90',
    '1e999',
    '1e-320',
    '9'.repeat(30),
    'null',
    'NaN',
    '[]',
    '{}',
    '[[[]]]',
  ],
  ...['"', ',', '\n', '<', '&#0;', '&#xD800;', '\\u0000', '\\ud800', '\0', '\uFEFF', 'ß', 'İ'],
  ...['__proto__', 'constructor', 'x'.repeat(300), `x${'🛴'.repeat(100)}`],
);

const place = fc.noBias(fc.nat());

/** Keeps most of the structure, and so gets past the parser to the rules behind it. */
const swapWord = fc.tuple(place, oddWords).map(([at, odd]) => (bytes) => {
  const pieces = bytes.toString('latin1').split(/([\w.@]+)/);
  pieces[(at % pieces.length) | 1] = Buffer.from(odd).toString('latin1');
  return Buffer.from(pieces.join(''), 'latin1');
});

const splice = fc
  .tuple(place, fc.constantFrom(0, 1, 4, 40, Infinity), fc.uint8Array({ maxLength: 4 }))
  .map(([at, lost, noise]) => (bytes) => {
    const start = at % (bytes.length + 1);
    return Buffer.concat([bytes.subarray(0, start), noise, bytes.subarray(start + lost)]);
  });

const overwrite = fc.tuple(place, fc.nat(255)).map(
  ([at, byte]) =>
    (bytes) =>
      bytes.map((old, index) => (index === at % bytes.length ? byte : old)),
);

const damaged = (sound) =>
  fc
    .array(fc.oneof(swapWord, swapWord, splice, overwrite), { minLength: 1, maxLength: 2 })
    .map((harms) => harms.reduce((bytes, harm) => harm(bytes), sound));

const vehiclesSheet = samples.worksheetOf(samples.vehiclesCsv);

test.for([
  ['vehicles in CSV', upload('vehicles'), samples.vehiclesCsv],
  ['vehicles in XLSX', upload('vehicles'), samples.xlsx(vehiclesSheet)],
  ['vehicles inside XLSX', upload('vehicles'), vehiclesSheet, samples.xlsx],
  ['staff in CSV', upload('staff'), samples.staffCsv],
  ['staff inside XLSX', upload('staff'), samples.worksheetOf(samples.staffCsv), samples.xlsx],
  ['zones in GeoJSON', upload('zones'), samples.zonesGeoJson],
  ['zones in GBFS', upload('zones'), samples.zonesGbfs],
  ['zones in MDS', upload('zones'), samples.zonesMds],
  ['zones in KML', upload('zones'), samples.zonesKml],
  ['zones in KMZ', upload('zones'), samples.kmz(samples.zonesKml)],
  ['a GBFS fleet', readGbfsVehicles, samples.gbfsVehicles],
  ['addresses in CSV', addresses, samples.addressesCsv],
  ['addresses in GeoJSON', addresses, samples.addressesGeoJson],
  ['addresses in GeoJSON lines', addresses, samples.addressLines],
  ['an area in OSM XML', area('area.osm'), samples.osmXml],
  ['an area in PBF', area('area.pbf'), samples.pbf(samples.osmBlock)],
  ['an area inside PBF', area('area.pbf'), samples.osmBlock, samples.pbf],
])('damage to %s gives a result or a refusal, never a fault', async ([, read, sound, pack]) => {
  const outcomeOf = (bytes) => read(Buffer.from(pack?.(bytes) ?? bytes));
  const ofSound = await outcomeOf(Buffer.from(sound));
  expect((ofSound.addresses ?? ofSound).refused, ofSound.message).toBeOneOf([0, []]);

  await fc.assert(
    fc.asyncProperty(damaged(Buffer.from(sound)), async (bytes) => {
      const outcome = await outcomeOf(bytes);
      expect(isRefusal(outcome) || 'refused' in (outcome.addresses ?? outcome)).toBe(true);
    }),
  );
});

test('a PBF block whose tags have no end is refused, not read for ever', async () => {
  const block = Buffer.from(samples.osmBlock);
  block[block.lastIndexOf(0)] = 1;
  expect((await area('area.pbf')(samples.pbf(block))).message).toContain('have no end');
});
