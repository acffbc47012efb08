export const roles = ['operator', 'lead', 'admin'] as const;
export type Role = (typeof roles)[number];

export const sessionHours = 12;

export interface Staff {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  unitIds: string[];
  active: boolean;
  onDuty: boolean;
  lastLat: number | null;
  lastLon: number | null;
  lastSeenAt: string | null;
}

/** Admins can do whatever a team lead can. */
export function canLead({ role }: { role: Role }): boolean {
  return role !== 'operator';
}
