import { z } from 'zod';
import { id, note, text, uuid } from './fields';
import { positionSchema } from './geo';
import type { VehicleStatus } from './vehicle';

export const reportCategories = [
  'brake',
  'tyre',
  'lights',
  'body_damage',
  'display',
  'battery',
  'other',
] as const;
export type ReportCategory = (typeof reportCategories)[number];

export const severities = ['low', 'medium', 'high'] as const;
export type Severity = (typeof severities)[number];

export const reportStatuses = ['open', 'in_progress', 'resolved'] as const;
export type ReportStatus = (typeof reportStatuses)[number];

export const maxDescriptionLength = 500;
export const maxPhotosPerReport = 5;

export interface IssueReport {
  /** The id of the action that filed it, so a phone can name a report that it has not yet sent. */
  id: string;
  vehicleId: string;
  category: ReportCategory;
  severity: Severity;
  description: string;
  photoIds: string[];
  lat: number | null;
  lon: number | null;
  address: string | null;
  staffId: string;
  status: ReportStatus;
  createdAt: string;
  resolvedAt: string | null;
}

/** What the person fills in. */
export const reportFormSchema = z.object({
  category: z.enum(reportCategories, 'categoryRequired'),
  severity: z.enum(severities, 'severityRequired'),
  description: text(maxDescriptionLength).default(''),
  photoIds: z.array(z.uuid()).min(1, 'photoRequired').max(maxPhotosPerReport, 'tooMany'),
});

/** Without a position, the report takes the vehicle's. */
export const createReportSchema = reportFormSchema.extend({
  vehicleId: id,
  lat: positionSchema.shape.lat.nullish(),
  lon: positionSchema.shape.lon.nullish(),
});
export type CreateReport = z.infer<typeof createReportSchema>;

export const resolveReportSchema = z.object({
  id: uuid,
  note: note.optional(),
  returnToService: z.boolean().optional(),
});
export type ResolveReport = z.infer<typeof resolveReportSchema>;

/** These already keep a vehicle off the street, and say more than `needs_maintenance`. */
const offTheStreet: ReadonlySet<VehicleStatus> = new Set([
  'in_maintenance',
  'collected',
  'out_of_service',
]);

export function statusAfterReport(status: VehicleStatus, severity: Severity): VehicleStatus {
  return severity === 'high' && !offTheStreet.has(status) ? 'needs_maintenance' : status;
}

/** A serious report keeps its vehicle in the held statuses. */
export function isSerious({ severity, status }: Pick<IssueReport, 'severity' | 'status'>) {
  return severity === 'high' && status !== 'resolved';
}
