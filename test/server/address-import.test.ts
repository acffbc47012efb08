import { toAddress } from '@fleet/domain/address';
import { importAddresses } from '@fleet/server/features/geocoder/import-addresses';
import { expect } from 'vitest';
import { fileOn } from '../support/river-town';
import { centre, square } from '../support/seeder';
import { runFleet } from '../support/server-process';
import { test } from '../support/server-test';

const record = toAddress(centre, { street: 'Çeşme Sokağı', housenumber: '12', city: 'Sampletown' });
const json = (properties, geometry = record.geometry) =>
  JSON.stringify({ ...record, geometry, properties });
const collection = (...features) =>
  `{"type":"FeatureCollection","features":[${features.join(',\n')}]}`;
const osmTags = {
  'addr:street': 'Çeşme Sokağı',
  'addr:housenumber': '12',
  'addr:city': 'Sampletown',
};
const csv = 'LON,LAT,NUMBER,STREET,UNIT,CITY\n28.976,41.012,12,Çeşme Sokağı,,Sampletown\n';

const load = async (server, content) =>
  importAddresses(server.app.db, await fileOn(server, 'addresses', content));
const stored = ({ app }) => app.db.selectFrom('addresses').selectAll().execute();

test('every format gives the same record, so each after the first changes nothing', async ({
  server,
}) => {
  expect(await load(server, collection(json(record.properties)))).toMatchObject({ added: 1 });
  expect(await server.app.geocoder.reverse(centre.lat, centre.lon)).toEqual(record);

  const files = {
    'addr tags': collection(json(osmTags), json({ highway: 'crossing' }), json(null)),
    'a building': collection(json(osmTags, square(centre, 10))),
    'quoted coordinates': collection(json(osmTags, { coordinates: ['28.976', '41.012'] })),
    'a bare list': JSON.stringify([record], null, 2),
    'a sequence': `\u001e${json(osmTags)}\n`,
    'OpenAddresses lines': `\ufeff${json({ number: 12, street: 'Çeşme Sokağı', unit: '', city: 'Sampletown' })}\r\n\r\n`,
    'OpenAddresses CSV': csv,
    'a whole number with a point': csv.replace(',12,', ',12.0,'),
    'UTF-16 with its mark': Buffer.from(`\ufeff${csv}`, 'utf16le'),
    'mixed line endings': `Addresses\r\n\r\n${csv}`,
    'full-width digits': csv.replace('28.976', '２８.976'),
    'decomposed accents': csv.normalize('NFD'),
    'a spreadsheet':
      '\ufeffAddresses, May;;\r\n\r\nStreet;House number;City;Latitude;Longitude\r\n;;;;\r\n" Çeşme  Sokağı";12;Sampletown;41,012;28,976',
  };
  for (const [format, content] of Object.entries(files)) {
    expect(await load(server, content), format).toMatchObject({
      added: 0,
      unchanged: 1,
      refused: 0,
    });
  }
});

test('a flaw in the first line of a sequence costs only that line', async ({ server }) => {
  const lines = [json(osmTags).replace('28.976', 'NaN'), json(osmTags)];
  expect(await load(server, lines.join('\r\n'))).toMatchObject({ added: 1, refused: 1 });
});

test('a file that cannot be read is refused whole', async ({ server }) => {
  const many = Array.from({ length: 6000 }, (_, number) => json({ street: 'Long Road', number }));
  const files = [
    [collection(...many).slice(0, -50), 'fileDamaged'],
    [`${csv}28.9,41.0,1,"Open Street,,\n28.9,41.0,2,Lost Street,,\n`, 'quoteNotClosed'],
    [Buffer.from(csv, 'latin1'), 'fileNotUtf8'],
    [Buffer.from(csv, 'utf16le'), 'fileNotUtf8'],
    ['code,model\nV1,Glide', 'noAddressColumns'],
    ['', 'noAddressColumns'],
    [collection(json({ highway: 'crossing' })), 'noAddresses'],
  ];
  for (const [content, code] of files) expect(await load(server, content)).toMatchObject({ code });
  expect(await stored(server)).toEqual([]);
});

test('fleet import addresses names each refused row, and loads the rest', async ({ server }) => {
  const rows = [
    ',,1,Nowhere Street,,',
    '666000,4541000,2,Metre Street,,',
    '0,0,3,Null Street,,',
    '28.9,41.0,4,Mill Street, North,,Town',
  ];
  const args = ['import', 'addresses', await fileOn(server, 'city.csv', csv + rows.join('\n'))];
  const { DATABASE_URL } = server.env;

  const dryRun = await runFleet([...args, '--dry-run'], { DATABASE_URL });
  expect(dryRun.stdout).toContain('1 added, 0 unchanged, 4 refused');
  expect(await stored(server)).toEqual([]);

  const { exitCode, stderr } = await runFleet(args, { DATABASE_URL });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(
    /Row 3: .*missing.*\nRow 4: .*WGS 84.*\nRow 5: .*missing.*\nRow 6: .*more cells/,
  );
  expect(await stored(server)).toMatchObject([record.properties]);
});
