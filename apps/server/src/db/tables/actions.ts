import type { RefusalCode, RefusalValues } from '@fleet/domain/refusal';
import type { Generated } from 'kysely';
import type { DefaultedInstant, Instant, Json } from './columns';

export type Outcome = { result: unknown } | { code: RefusalCode; values: RefusalValues };

export interface ActionsTables {
  actionReceipts: {
    id: string;
    staffId: string;
    outcome: Json<Outcome> | null;
    at: Instant;
    /** The copies of records have been taken out of its outcome. */
    isBrief: Generated<boolean>;
  };
  scopeExits: {
    vehicleId: string | null;
    unitId: string | null;
    staffId: string | null;
    at: DefaultedInstant;
  };
}
