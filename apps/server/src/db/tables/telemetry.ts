export type TelemetryTables = object;
