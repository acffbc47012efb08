import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface AuthTables {
  sessions: { id: Generated<string>; staffId: string; expiresAt: Instant };
}
