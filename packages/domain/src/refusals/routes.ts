export const routes = {
  searchUnavailable: 'Search unavailable',
} as const;
