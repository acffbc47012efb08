import { sql } from 'kysely';

export const commands = sql``;
