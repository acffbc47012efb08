export type ReportsTables = object;
