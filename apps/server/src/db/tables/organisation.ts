import type { Role } from '@fleet/domain/staff';
import type { ZoneGeometry } from '@fleet/domain/zone';
import type { Generated } from 'kysely';
import type { Json } from './columns';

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
}
