import type { ColumnType, Generated } from 'kysely';
import type { Instant } from './columns';

export type ChallengePurpose = 'sign_in' | 'enrol' | 'add_passkey';

export interface AuthTables {
  passkeys: {
    id: Generated<string>;
    staffId: string;
    credentialId: string;
    publicKey: Uint8Array<ArrayBuffer>;
    counter: ColumnType<string, number, number>;
    name: string;
    createdAt: Instant;
    lastUsedAt: Instant | null;
  };
  sessions: {
    id: Generated<string>;
    staffId: string;
    /** The passkey that opened it. */
    passkeyId: string | null;
    expiresAt: Instant;
  };
  enrolmentCodes: { staffId: string; codeHash: string; tries: number; expiresAt: Instant };
  challenges: { challenge: string; staffId: string; purpose: ChallengePurpose; expiresAt: Instant };
  rateLimits: { key: string; points: number; expire: string | null };
}
