export const auditSubjects = ['staff', 'unit', 'zone', 'vehicle', 'model'] as const;
export type AuditSubject = (typeof auditSubjects)[number];

export type AuditField =
  | 'active'
  | 'email'
  | 'fullRangeKm'
  | 'iotDeviceId'
  | 'model'
  | 'name'
  | 'parentUnit'
  | 'qrCode'
  | 'role'
  | 'shape'
  | 'timeZone'
  | 'type'
  | 'unit'
  | 'units';

/** Names, never ids: an entry must stay readable after what it names is renamed or gone. */
export type AuditValue = string | number | boolean | null;
export type AuditFacts = Partial<Record<AuditField, AuditValue>>;

export interface AuditChange {
  field: AuditField;
  from: AuditValue;
  to: AuditValue;
}

export interface AuditEvent {
  subject: AuditSubject;
  subjectName: string;
  action: 'created' | 'changed' | 'removed' | 'passkeysReset';
  changes: AuditChange[];
}

export function changesBetween(before: AuditFacts, after: AuditFacts): AuditChange[] {
  return (Object.keys({ ...before, ...after }) as AuditField[])
    .map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null }))
    .filter(({ from, to }) => from !== to);
}
