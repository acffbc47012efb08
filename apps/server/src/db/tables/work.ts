import type { Generated } from 'kysely';
import type { DefaultedInstant, Instant } from './columns';

export interface WorkTables {
  batches: {
    id: Generated<string>;
    type: 'charging' | 'maintenance' | 'collection';
    unitId: string;
    assigneeId: string | null;
    status: 'draft' | 'active' | 'completed' | 'cancelled';
    createdBy: string;
    createdAt: Instant;
  };
  batchItems: {
    id: Generated<string>;
    batchId: string;
    vehicleId: string;
    order: number;
    state: Generated<'pending' | 'done' | 'skipped'>;
    skipReason: string | null;
    doneAt: Instant | null;
  };
  tasks: {
    id: Generated<string>;
    vehicleId: string;
    type: 'charge' | 'repair' | 'collect' | 'redeploy' | 'inspect';
    unitId: string;
    zoneId: string | null;
    assigneeId: string | null;
    status: Generated<'open' | 'accepted' | 'in_progress' | 'done' | 'cancelled'>;
    dueAt: Instant | null;
    batchId: string | null;
    createdAt: DefaultedInstant;
    /** When it was done or cancelled. */
    closedAt: Instant | null;
  };
}
