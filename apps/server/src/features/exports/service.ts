import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ExportKind } from '@fleet/domain/files';
import { guardFormulas } from '@fleet/domain/formula-guard';
import Papa from 'papaparse';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { unitProperty } from '../imports/readers/zone-features';
import { UnitDirectory } from '../imports/unit-directory';
import { listUnits } from '../units/service';
import { listZones } from '../zones/service';
import { reportsTable, tasksTable, vehiclesTable, type Keyed, type Table } from './tables';

type Writer = (actor: Actor, app: App, units: UnitDirectory) => AsyncIterable<string>;

const writers: Record<ExportKind, Writer> = {
  vehicles: csvOf(vehiclesTable),
  reports: csvOf(reportsTable),
  tasks: csvOf(tasksTable),
  zones: geoJsonOfZones,
};

/** The file's text, piece by piece. No connection is held while a slow reader catches up. */
export async function exportFile(actor: Actor, app: App, kind: ExportKind) {
  return writers[kind](actor, app, new UnitDirectory(await listUnits(actor, app)));
}

function csvOf<Row extends Keyed>({ columns, page }: Table<Row>): Writer {
  return async function* (actor, { db }, units) {
    const cellsOf = (row: Row) =>
      columns.map((column) => {
        const value = column === 'unit' ? units.labelOf(row.unitId) : row[column];
        return typeof value === 'string' ? guardFormulas(value) : value;
      });

    // Without the byte order mark, Excel garbles every letter outside ASCII.
    yield `\uFEFF${columns.join()}\r\n`;
    let rows = await page(actor, db, undefined);
    while (rows.length > 0) {
      // PostgreSQL reads the next page while this one is turned into text.
      const [next, text] = await Promise.all([
        page(actor, db, rows.at(-1)?.id),
        nextTurn(rows).then((read) => Papa.unparse(read.map(cellsOf))),
      ]);
      yield `${text}\r\n`;
      rows = next;
    }
  };
}

async function* geoJsonOfZones(actor: Actor, app: App, units: UnitDirectory) {
  const zones = await listZones(actor, app);
  yield '{"type":"FeatureCollection","features":[';
  for (const [index, { name, unitId, geometry }] of zones.entries()) {
    const properties = { name, [unitProperty]: units.labelOf(unitId) };
    yield `${index ? ',' : ''}\n${JSON.stringify({ type: 'Feature', properties, geometry })}`;
  }
  yield '\n]}\n';
}
