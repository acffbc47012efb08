import type { WorkRule } from '@fleet/domain/work-rule';
import type { Instant } from './columns';

export interface ShiftTables {
  workRules: WorkRule;
  /** One row: the whole feed, as the last turn of the rules found it. */
  telemetryPulse: {
    /** The newest report of any vehicle. */
    heardAt: Instant | null;
    isDown: boolean;
    /** When the last outage ended. */
    resumedAt: Instant | null;
  };
}
