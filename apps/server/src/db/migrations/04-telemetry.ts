import { sql } from 'kysely';

export const telemetry = sql``;
