/** What a live change can be about. Each is also the name of the API router that reads it. */
export const topics = [
  'batches',
  'commands',
  'duty',
  'notifications',
  'reports',
  'routes',
  'searches',
  'rules',
  'staff',
  'tasks',
  'units',
  'vehicles',
  'zones',
] as const;
export type Topic = (typeof topics)[number];
