import { sql } from 'kysely';

/** Deleting a zone or a unit looks for its tasks, of which there are millions. */
export const taskPlaces = sql`
  create index on tasks (zone_id);
  create index on tasks (unit_id);
`;
