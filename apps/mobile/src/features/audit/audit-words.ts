import type { AuditChange, AuditEvent, AuditField, AuditValue } from '@fleet/domain/audit';
import type { Role } from '@fleet/domain/staff';
import type { VehicleType } from '@fleet/domain/vehicle';
import type { TFunction } from 'i18next';

export function headlineOf(t: TFunction, { action, subject, subjectName }: AuditEvent): string {
  return t(`admin.audit.action.${action}`, {
    subject: t(`admin.audit.subject.${subject}`, { name: subjectName }),
  });
}

/** One line for each change. What was added or removed is described in a single line. */
export function detailsOf(t: TFunction, { action, subjectName, changes }: AuditEvent): string {
  if (action === 'changed') return changes.map((change) => wordChange(t, change)).join('\n');
  return changes
    .filter(({ from, to }) => (to ?? from) !== subjectName)
    .map(({ field, from, to }) =>
      t('admin.audit.fact', {
        field: t(`admin.audit.field.${field}`),
        value: wordValue(t, field, to ?? from),
      }),
    )
    .join(' · ');
}

function wordChange(t: TFunction, { field, from, to }: AuditChange): string {
  const label = t(`admin.audit.field.${field}`);
  if (field === 'shape') return label;
  return t('admin.audit.change', {
    field: label,
    from: wordValue(t, field, from),
    to: wordValue(t, field, to),
  });
}

function wordValue(t: TFunction, field: AuditField, value: AuditValue): string {
  if (value === null) return t('common.none');
  if (field === 'role') return t(`common.role.${value as Role}`);
  if (field === 'type') return t(`common.vehicleType.${value as VehicleType}`);
  if (field === 'active') return t(value ? 'staff.standing.active' : 'staff.standing.deactivated');
  return String(value);
}
