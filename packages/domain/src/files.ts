import { z } from 'zod';
import { id, text } from './fields';
import type { Position } from './geo';
import { refuse, type Refusal } from './refusal';
import type { Role } from './staff';
import type { Zone } from './zone';

export const importKinds = ['vehicles', 'zones', 'staff'] as const;
export type ImportKind = (typeof importKinds)[number];

export const roleToImport = { vehicles: 'admin', zones: 'lead', staff: 'admin' } as const;

export function mayImport({ role }: { role: Role }, kind: ImportKind): boolean {
  return role === 'admin' || role === roleToImport[kind];
}

const maxImportMb = 20;
export const maxImportBytes = maxImportMb * 2 ** 20;
export const importTooLarge = refuse('fileTooLarge', { limit: maxImportMb });
export const maxImportRows = { vehicles: 100_000, zones: 5000, staff: 2000 };

export const sheetFields = {
  vehicles: ['qrCode', 'iotDeviceId', 'type', 'model', 'unit'],
  staff: ['email', 'displayName', 'role', 'units', 'active'],
} as const;
export type SheetField = (typeof sheetFields)[keyof typeof sheetFields][number];

/** For a field: its column's title, its column's place from 1, or null for no column. */
export const columnChoicesSchema = z.partialRecord(
  z.enum([...sheetFields.vehicles, ...sheetFields.staff]),
  z.union([text(200), z.int().positive(), z.null()]),
);
export type ColumnChoices = z.infer<typeof columnChoicesSchema>;

export const importOptionsSchema = z.strictObject({
  /** For the rows that name no unit of their own. */
  unitId: id.nullish(),
  columns: columnChoicesSchema.optional(),
  dryRun: z.boolean().optional(),
  /** Whether new staff get an invitation by e-mail. */
  invite: z.boolean().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export interface ColumnMatch {
  columns: { title: string; example: string }[];
  /** `column` counts from 1. No row is read while a field is open. */
  fields: { field: SheetField; column: number | null; isOptional: boolean; isOpen: boolean }[];
}

/** The titles of the columns that no field is read from. */
export function unreadColumns({ columns, fields }: ColumnMatch): string[] {
  return columns
    .filter(({ title }, index) => title && !fields.some(({ column }) => column === index + 1))
    .map(({ title }) => title);
}

/** What there is to say about one row of a sheet, or one zone of a file. */
export interface Remark {
  /** Its place in the file, from 1. */
  number: number;
  /** What the file calls it, where it does. */
  name: string | undefined;
  /** The title of the column at fault. */
  column?: string;
  refusal: Pick<Refusal, 'code' | 'values' | 'message'>;
}

export const importOutcomes = ['added', 'changed', 'unchanged', 'refused'] as const;
export type ImportOutcome = (typeof importOutcomes)[number];

/** What an import did or, in a dry run, would do. */
export interface ImportReport {
  counts: Record<ImportOutcome, number>;
  refused: Remark[];
  /** These go in all the same. */
  warnings: Remark[];
  /** All that are changed and the first few that are added, as they were understood. */
  sample: { number: number; name: string; facts: string[]; outcome: ImportOutcome }[];
  match?: ColumnMatch;
  zones?: Pick<Zone, 'name' | 'geometry'>[];
  /** Where the fleet is, when a zone is far from it. */
  fleetAt?: Position;
  /** The addresses that an invitation could not be sent to. */
  uninvited?: string[];
}

export const exportKinds = ['vehicles', 'reports', 'tasks', 'zones'] as const;
export type ExportKind = (typeof exportKinds)[number];

export function exportFormat(kind: ExportKind) {
  return kind === 'zones'
    ? { extension: 'geojson', mimeType: 'application/geo+json' }
    : { extension: 'csv', mimeType: 'text/csv' };
}
