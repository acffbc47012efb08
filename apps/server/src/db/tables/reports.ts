import type { ReportCategory, ReportStatus, Severity } from '@fleet/domain/report';
import type { Generated } from 'kysely';
import type { DefaultedInstant, Instant } from './columns';

export interface ReportsTables {
  reports: {
    id: Generated<string>;
    vehicleId: string;
    category: ReportCategory;
    severity: Severity;
    description: Generated<string>;
    lat: number | null;
    lon: number | null;
    address: string | null;
    staffId: string;
    sessionId: string | null;
    status: Generated<ReportStatus>;
    /** When the person filed it, which may be long before it reached the server. */
    createdAt: DefaultedInstant;
    resolvedAt: Instant | null;
    reopenedAt: Instant | null;
  };
  reportSteps: {
    id: Generated<string>;
    reportId: string;
    status: ReportStatus;
    staffId: string;
    note: string | null;
    at: Instant;
  };
  photos: {
    /** Made by the phone. */
    id: string;
    /** Made by the server, so no caller chooses a name in the photo store. */
    storageId: Generated<string>;
    staffId: string;
    reportId: string | null;
    order: number | null;
    width: number;
    height: number;
    sizeBytes: number;
    /** The row comes before its file and goes after it, so no crash leaves a file unaccounted for. */
    stored: Generated<boolean>;
    /** When its author last said that a report will need it. */
    wantedAt: Instant;
  };
}
