import type { AuditChange, AuditEvent } from '@fleet/domain/audit';
import type { Role } from '@fleet/domain/staff';
import type { ZoneGeometry } from '@fleet/domain/zone';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface OrganisationTables {
  units: {
    id: Generated<string>;
    name: string;
    parentUnitId: string | null;
    timeZone: Generated<string>;
  };
  staff: {
    id: Generated<string>;
    email: string;
    displayName: string;
    role: Role;
    active: Generated<boolean>;
  };
  staffUnits: { staffId: string; unitId: string };
  zones: {
    id: Generated<string>;
    name: string;
    unitId: string;
    geometry: Json<ZoneGeometry>;
    createdBy: string | null;
  };
  auditEntries: Omit<AuditEvent, 'changes'> & {
    id: Generated<string>;
    at: Instant;
    /** Null for a change made on the command line. */
    staffId: string | null;
    changes: Json<AuditChange[]>;
  };
}
