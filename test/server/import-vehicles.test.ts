import { maxImportBytes } from '@fleet/domain/files';
import fc from 'fast-check';
import { expect } from 'vitest';
import { causesOf, counted, geoJson, upload, workbook, zip } from '../support/files';
import { square } from '../support/seeder';
import { test as base } from '../support/server-test';

const test = base.extend({
  server: async ({ start }, use) =>
    use(await start({ env: { QR_PATTERNS: 'https://go.fleet.example/v/{code}' } })),
  admin: async ({ server }, use) => use(await server.signedIn('admin')),
  load: ({ server, admin }, use) =>
    use((file, options) => upload(server, admin, 'vehicles', file, options)),
});

const header = 'qrCode,iotDeviceId,type,model';
const sheetOf = (...lines) => [header, ...lines].join('\n');
const csv = sheetOf('K7Q2,027000000123,scooter,Glide 3', '1042,359001234567891,bicycle,Şehir 1');
const table = csv.split('\n').map((line) => line.split(','));
const stored = async (admin) => (await admin.api.vehicles.list.query({})).items;

test('a preview changes nothing, and every way of saving a sheet gives the same vehicles', async ({
  server,
  admin,
  load,
}) => {
  const { id: unitId } = await server.seed.unit();
  expect(await load(csv, { unitId, dryRun: true })).toMatchObject(counted({ added: 2 }));
  expect(await stored(admin)).toEqual([]);

  expect(await load(csv, { unitId })).toMatchObject(counted({ added: 2 }));
  const vehicles = await stored(admin);
  expect(vehicles).toMatchObject([
    { qrCode: 'K7Q2', iotDeviceId: '027000000123', type: 'scooter', model: 'Glide 3', unitId },
    { qrCode: '1042', iotDeviceId: '359001234567891', type: 'bicycle', model: 'Şehir 1' },
  ]);

  const utf16 = Buffer.from(`\uFEFF${csv.replaceAll(',', '\t')}`, 'utf16le');
  const files = {
    'a second run': csv,
    semicolons: `sep=;\n${csv.replaceAll(',', ';')}`,
    'a byte order mark': `\uFEFF${csv}`,
    'UTF-16': utf16,
    'UTF-16, big-endian': Buffer.from(utf16).swap16(),
    'a title': `Fleet, May, all depots, by type\nModel;any\n\n${csv.replaceAll(',', ';')}`,
    'empty rows': `\n${csv.replaceAll('\n', '\n\n,,,\n \n')}\n\n`,
    'mixed line endings': csv.replace('\n', '\r\n'),
    'other case and spacing': csv.replace(header, ' QR code ,IOT_DEVICE_ID,Type,MODEL'),
    'spaces and quotes': csv.replace(/,([^,\n]+)/g, ', "$1"'),
    'pasted text': csv.replace('Glide 3', 'Glide\u00A03\u200B').normalize('NFD'),
    'everyday words': csv.replace('scooter', 'E-Scooter').replace('bicycle', 'Bike'),
    'a sticker’s address': csv.replace('K7Q2', 'https://go.fleet.example/v/k7q2'),
    'ids that are marked as text': csv.replace('027', "'027").replace(/359\d+/, '="$&"'),
    'a repeated header': csv.replace('\n1042', `\n${header}\n1042`),
    'a workbook': workbook({
      Notes: [['Read me'], ['Ask Ada']],
      Fleet: [['May'], [], table[0], table[1], [1042, 359001234567891, 'bicycle', 'Şehir 1']],
    }),
  };
  for (const [way, file] of Object.entries(files)) {
    expect(await load(file), way).toMatchObject(counted({ unchanged: 2 }));
  }
  expect(await stored(admin)).toEqual(vehicles);
  expect((await admin.api.audit.list.query({ subject: 'vehicle' })).items).toHaveLength(2);
});

test('each refused row is named with its cause, and the good ones go in', async ({
  admin,
  load,
}) => {
  const file = `Fleet\n\n${sheetOf(
    'A1,3.59001E+14,scooter,Glide 3',
    'A2,027000000123,scooter,Glide 3',
    'A2,d3,scooter,Glide 3',
    'A4,027000000123,scooter,Glide 3',
    'A2,027000000123,bicycle,Glide 3',
    'A6,d6,moped,Glide 3',
    'A7,d7,scooter,Glide, the third',
    'A8,,scooter,Glide 3',
    'A9,7731.0,scooter,Glide 3',
    '12E4,d10,scooter,Glide 3',
  )}`;
  const preview = await load(file, { dryRun: true });
  expect(await load(file)).toEqual(preview);
  expect(causesOf(preview.refused)).toEqual([
    [4, 'A1', 'cellWasANumber'],
    [6, 'A2', 'codeTaken'],
    [7, 'A4', 'deviceTaken'],
    [8, 'A2', 'vehicleDiffers'],
    [9, 'A6', 'cellNotAChoice'],
    [10, 'A7', 'rowHasExtraCells'],
    [11, 'A8', 'required'],
    [12, 'A9', 'cellWasANumber'],
  ]);
  expect(preview.refused[0].column).toBe('iotDeviceId');
  expect(preview.refused[0].refusal.message).toContain('Format the column as text');
  expect(await stored(admin)).toMatchObject([{ iotDeviceId: '027000000123' }, { qrCode: '12E4' }]);

  const rounded = [3.59001e14, 8.99001234567891e18].map((id) => ['B1', id, 'scooter', 'Glide 3']);
  expect(causesOf((await load(workbook({ Fleet: [table[0], ...rounded] }))).refused)).toEqual([
    [2, 'B1', 'cellWasANumber'],
    [3, 'B1', 'cellWasANumber'],
  ]);
});

test('unknown and doubtful columns are asked about, and can be matched', async ({ load }) => {
  const open = async (file) =>
    (await load(file, { dryRun: true })).match.fields.flatMap((each) =>
      each.isOpen ? each.field : [],
    );
  const turkish = `Filo\n${csv.replace(header, 'Kod,Cihaz,Tür,Model').replaceAll(',', ';')}`;
  expect(await open(turkish)).toEqual(['qrCode', 'iotDeviceId', 'type']);
  expect(await open('code,IMEI,device,type,model\nA1,1,2,bike,M')).toEqual(['iotDeviceId']);
  expect((await load(turkish)).message).toMatch(/qrCode, iotDeviceId, type.*Kod, Cihaz, Tür/);
  expect((await load(turkish, { columns: { qrCode: 'Plaka' } })).refusal.code).toBe(
    'columnUnknown',
  );

  const columns = { qrCode: 'kod', iotDeviceId: 2, type: 'TÜR' };
  expect(await load(turkish, { columns })).toMatchObject(counted({ added: 2 }));
  const byPlace = { columns: { qrCode: 1, iotDeviceId: 2, type: 3, model: 4 } };
  expect(await load(csv.replace(header, ''), byPlace)).toMatchObject(counted({ unchanged: 2 }));
});

test('a file that cannot be read, or is past a limit, is refused whole', async ({
  admin,
  load,
}) => {
  const cellAt = (column, row) => `<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`;
  const bomb = zip({ 'xl/workbook.xml': ' '.repeat(101 * 2 ** 20) });
  const understated = Buffer.from(bomb);
  understated.writeUInt32LE(10, understated.lastIndexOf('PK\x01\x02') + 24);

  const files = [
    ['', 'fileHasNoEntries'],
    [header, 'fileHasNoEntries'],
    [Buffer.from(sheetOf('A1,d1,scooter,Köln'), 'latin1'), 'fileNotUtf8'],
    [Buffer.from(csv, 'utf16le'), 'fileNotUtf8'],
    [csv.replace('Glide', '"Glide'), 'quoteNotClosed'],
    [csv.replace('Glide', '"Glide"').replace('Şehir 1', '"Şehir 1"'), 'quoteNotClosed'],
    ['[{"qrCode":"A1"}]', 'fileNotASheet'],
    [zip({ 'content.xml': '<sheet/>' }), 'fileNotASheet'],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'fileOldWorkbook'],
    [workbook({ Fleet: table }).subarray(0, 300), 'fileDamaged'],
    [workbook({ North: table, South: table }), 'sheetsAmbiguous'],
    [workbook({ Fleet: cellAt('XFD', 1_000_000) }), 'sheetTooWide'],
    [workbook({ Fleet: '<row r="2e9"/>' }), 'sheetTooWide'],
    [sheetOf('A1,'.repeat(20_000)), 'sheetTooWide'],
    [sheetOf('A1,'.repeat(5_000_000)), 'rowTooLong'],
    [bomb, 'fileUnpacksTooLarge'],
    [understated, 'fileUnpacksTooLarge'],
    [header + '\nA1'.repeat(100_001), 'fileTooManyEntries'],
    [Buffer.alloc(maxImportBytes + 1), 'fileTooLarge'],
  ];
  for (const [file, code] of files) expect(await load(file)).toMatchObject({ refusal: { code } });
  expect(await load(csv, { dryrun: true })).toMatchObject({ refusal: { code: 'invalidInput' } });
  expect(await stored(admin)).toEqual([]);
});

test('a file that is damaged anywhere gets a report or a refusal, never a fault', async ({
  server,
  admin,
}) => {
  const { id: unitId } = await server.seed.unit();
  const corners = square().coordinates[0].join(' ');
  const samples = fc.constantFrom(
    ['vehicles', csv],
    ['vehicles', workbook({ Fleet: table })],
    ['staff', 'email,name,role,unit\nomar@fleet.example,Omar,lead,1'],
    ['zones', geoJson(['Old Town', square()])],
    [
      'zones',
      `<kml><Placemark><Polygon><LinearRing><coordinates>${corners}</coordinates></LinearRing></Polygon></Placemark></kml>`,
    ],
  );
  await fc.assert(
    fc.asyncProperty(samples, fc.nat(), fc.nat(255), async ([kind, file], place, byte) => {
      const bytes = Buffer.from(file);
      bytes[place % bytes.length] = byte;
      const answer = await upload(server, admin, kind, bytes, { unitId });
      expect(answer.counts ?? answer.refusal).toBeDefined();
    }),
    { numRuns: 200 },
  );
});
