import { sql } from 'kysely';

export const reports = sql``;
