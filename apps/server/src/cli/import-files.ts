import { readFile, stat } from 'node:fs/promises';
import { name } from '@fleet/domain/fields';
import {
  importTooLarge,
  maxImportBytes,
  sheetFields,
  unreadColumns,
  type ColumnChoices,
  type ImportKind,
  type ImportReport,
  type Remark,
} from '@fleet/domain/files';
import { isRefusal } from '@fleet/domain/refusal';
import { InvalidArgumentError } from 'commander';
import { readSettings, settings } from '../config';
import { parsedBy } from './arguments';
import { fail, fileCommand, printCounts, type ImportFlags } from './file-command';
import { withDatabase } from './with-database';

interface Flags extends ImportFlags {
  unit?: string;
  column?: ColumnChoices;
}

const titles = { vehicles: 'Vehicles', staff: 'Staff', zones: 'Zones' };

export const importZonesCommand = fileCommand('zones', 'GeoJSON, KML, KMZ, GBFS or MDS')
  .description('Add zones, and reshape those that the unit already has by that name.')
  .requiredOption('--unit <name>', 'the unit that owns them, made if it is new', parsedBy(name))
  .action((file: string, flags: Flags) => run('zones', file, flags));

export const importVehiclesCommand = sheetCommand('vehicles').description('Register vehicles.');

export const importStaffCommand = sheetCommand('staff').description(
  'Add staff. No e-mail is sent: each person chooses "Set up a passkey" in the app.',
);

function sheetCommand(kind: keyof typeof sheetFields) {
  const fields: readonly string[] = sheetFields[kind];
  function addChoice(argument: string, choices: ColumnChoices = {}): ColumnChoices {
    const [, field = '', title = ''] = /^(\w+)=(.*)$/.exec(argument) ?? [];
    if (!fields.includes(field)) {
      throw new InvalidArgumentError(`Give FIELD=TITLE, for one of ${fields.join(', ')}.`);
    }
    return { ...choices, [field]: /^[1-9]\d*$/.test(title) ? Number(title) : title || null };
  }
  return fileCommand(kind, `CSV or XLSX with the columns ${fields.join(', ')}`)
    .option('--unit <name>', 'for the rows that name no unit, made if it is new', parsedBy(name))
    .option('--column <field=title>', "a field's column, by title or place; repeatable", addChoice)
    .action((file: string, flags: Flags) => run(kind, file, flags));
}

async function run(kind: ImportKind, file: string, flags: Flags): Promise<void> {
  const report = await load(kind, file, flags);
  if (isRefusal(report)) {
    fail(report.message);
    if (report.code === 'columnsOpen') fail('Say which is which with --column FIELD=TITLE.');
  } else print(kind, report, flags);
}

async function load(kind: ImportKind, file: string, { dryRun, unit, column }: Flags) {
  const { QR_PATTERNS } = readSettings(settings.pick({ QR_PATTERNS: true }), process.env);
  if ((await stat(file)).size > maxImportBytes) return importTooLarge;
  const bytes = await readFile(file);
  const { importers } = await import('../features/imports/service');
  return withDatabase((db) =>
    importers[kind]({
      db,
      bytes,
      dryRun,
      unitName: unit,
      columns: column,
      author: { staffId: null, at: new Date() },
      reach: { role: 'admin', unitIds: new Set() },
      qrPatterns: QR_PATTERNS,
    }),
  );
}

function print(kind: ImportKind, { counts, refused, warnings, match }: ImportReport, flags: Flags) {
  function lineOf({ number, name, column, refusal }: Remark) {
    const place = `${kind === 'zones' ? 'Feature' : 'Row'} ${number}`;
    return `${place}${name ? ` (${name})` : ''}${column ? `, ${column}` : ''}: ${refusal.message}`;
  }
  for (const remark of refused) fail(lineOf(remark));
  for (const remark of warnings) console.error(`Warning: ${lineOf(remark)}`);
  const unread = match ? unreadColumns(match) : [];
  if (unread.length > 0) console.error(`Columns not read: ${unread.join(', ')}.`);
  printCounts(titles[kind], counts, flags);
}
