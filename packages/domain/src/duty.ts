import type { Staff } from './staff';

export const sharePositionEveryMs = 15_000;

export type TeamMember = Pick<
  Staff,
  'id' | 'displayName' | 'role' | 'lastLat' | 'lastLon' | 'lastSeenAt'
>;

/** After five minutes of silence, the person may well be somewhere else. */
export function isPositionStale(lastSeenAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(lastSeenAt) > 5 * 60_000;
}
