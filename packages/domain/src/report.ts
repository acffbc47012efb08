import { z } from 'zod';
import { id, note, text, uuid } from './fields';
import { positionSchema } from './geo';
import { photoId } from './photo';
import { refuse, type Refusal } from './refusal';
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
  photoIds: z.array(photoId).min(1, 'photoRequired').max(maxPhotosPerReport, 'tooMany'),
});

/** Without a position, the report takes the vehicle's. */
export const createReportSchema = reportFormSchema.extend({
  vehicleId: id,
  lat: positionSchema.shape.lat.nullish(),
  lon: positionSchema.shape.lon.nullish(),
});
export type CreateReport = z.infer<typeof createReportSchema>;

export const reportStepSchema = z.object({ id: uuid, note: note.optional() });
export type ReportStep = z.infer<typeof reportStepSchema>;

/** A report's zone and unit are those of its vehicle. A unit includes its descendants. */
export const reportFilterSchema = z.object({
  status: z.enum([...reportStatuses, 'unresolved']).optional(),
  severity: z.enum(severities).optional(),
  vehicleId: id.optional(),
  zoneId: id.optional(),
  unitId: id.optional(),
});
export type ReportFilter = z.infer<typeof reportFilterSchema>;

/** These already keep a vehicle off the street, and say more than `needs_maintenance`. */
export const offTheStreet: ReadonlySet<VehicleStatus> = new Set([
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

/** `name` is whoever brought the report to its present status. */
export function checkReportStep(
  from: ReportStatus,
  to: ReportStatus,
  name: string,
): Refusal | undefined {
  if (to === 'open') return from === 'resolved' ? undefined : refuse('reportNotResolved');
  if (from === 'resolved') return refuse('reportAlreadyResolved', { name });
  return from === to ? refuse('reportAlreadyStarted', { name }) : undefined;
}
