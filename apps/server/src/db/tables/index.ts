import type { ActionsTables } from './actions';
import type { AuthTables } from './auth';
import type { CommandsTables } from './commands';
import type { DutyTables } from './duty';
import type { FieldWorkTables } from './field-work';
import type { OrganisationTables } from './organisation';
import type { ReportsTables } from './reports';
import type { RoutesTables } from './routes';
import type { ShiftTables } from './shift';
import type { TelemetryTables } from './telemetry';
import type { VehiclesTables } from './vehicles';
import type { WorkTables } from './work';

export interface Tables
  extends
    ActionsTables,
    AuthTables,
    CommandsTables,
    DutyTables,
    FieldWorkTables,
    OrganisationTables,
    ReportsTables,
    RoutesTables,
    ShiftTables,
    TelemetryTables,
    VehiclesTables,
    WorkTables {}
