import type { Instant } from './columns';

export interface DutyTables {
  duties: {
    staffId: string;
    sessionId: string;
    lastLat: number | null;
    lastLon: number | null;
    lastSeenAt: Instant | null;
  };
}
