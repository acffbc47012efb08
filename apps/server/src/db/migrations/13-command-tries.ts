import { sql } from 'kysely';

export const commandTries = sql`
  alter table command_results add column next_try_at timestamptz;
`;
